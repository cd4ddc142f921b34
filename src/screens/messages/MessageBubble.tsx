import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LinkifiedText } from '../../components/richText/LinkifiedText';
import { GradientFill } from '../../components/ui/GradientFill';

interface MessageBubbleProps {
  body: string;
  isOutgoing: boolean;
}

export function MessageBubble({ body, isOutgoing }: MessageBubbleProps): ReactElement {
  return (
    <View
      className={clsx(
        'max-w-full overflow-hidden rounded-[18px] border-border bg-surface px-3.5 py-2.5',
        isOutgoing ? 'self-end rounded-br-md' : 'self-start rounded-bl-md border'
      )}
    >
      {isOutgoing && <GradientFill />}
      <LinkifiedText text={body} color={isOutgoing ? 'white' : 'text'} />
    </View>
  );
}
