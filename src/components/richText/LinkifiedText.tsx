import { tokenize } from 'linkifyjs';
import type { ReactElement } from 'react';

import { TextLink } from './TextLink';
import { AppText } from '../ui/AppText';

// A bare domain is not a link: "i dag.se hit" lacks only a space.
const WEB_ADDRESS = /^(https?:\/\/|www\.)/i;

interface LinkifiedTextProps {
  text: string;
  color?: 'text' | 'white';
}

/** Plain text whose web addresses can be tapped. */
export function LinkifiedText({ text, color = 'text' }: LinkifiedTextProps): ReactElement {
  return (
    <AppText selectable color={color}>
      {tokenize(text).map((token, index) =>
        token.isLink && WEB_ADDRESS.test(token.toString()) ? (
          <TextLink key={index} href={token.toHref('https')} inheritsColor={color === 'white'}>
            {token.toString()}
          </TextLink>
        ) : (
          token.toString()
        )
      )}
    </AppText>
  );
}
