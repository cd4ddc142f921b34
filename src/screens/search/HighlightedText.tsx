import type { TextRange } from '@kvist/contract/search';
import { Fragment, type ReactElement } from 'react';
import { Text } from 'react-native';

interface HighlightedTextProps {
  text: string;
  /** In ascending order, without overlap. */
  ranges: TextRange[];
}

/** Place it inside an `AppText`, which sets the size. */
export function HighlightedText({ text, ranges }: HighlightedTextProps): ReactElement {
  return (
    <>
      {ranges.map(({ start, end }, index) => (
        <Fragment key={start}>
          {text.slice(ranges[index - 1]?.end, start)}
          <Text className="bg-primary-tint font-inter-semibold text-primary">
            {text.slice(start, end)}
          </Text>
        </Fragment>
      ))}
      {text.slice(ranges.at(-1)?.end)}
    </>
  );
}
