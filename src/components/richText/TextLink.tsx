import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { useFeedback } from '../../hooks/feedback';
import { useServices } from '../../hooks/runtime';
import { useScope } from '../../hooks/scope';

interface TextLinkProps {
  href: string;
  children: ReactNode;
  /** Keeps the surrounding text's colour, as on a coloured background. */
  inheritsColor?: boolean;
}

export function TextLink({ href, children, inheritsColor }: TextLinkProps): ReactNode {
  const { system } = useServices();
  const { role } = useScope();
  const { showError } = useFeedback();
  // Child mode has no links out.
  if (role === 'child') return children;
  return (
    <Text
      role="link"
      className={inheritsColor ? 'underline' : 'text-primary underline'}
      onPress={() => system.openUrl(href).catch(showError)}
    >
      {children}
    </Text>
  );
}
