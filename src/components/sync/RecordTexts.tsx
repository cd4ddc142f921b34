import type { ReactElement } from 'react';

import { listSettingTexts, type RecordSettings } from '../../utils/conflictSettings';
import type { TextFields } from '../../utils/conflictTexts';
import { RichTextView } from '../richText/RichTextView';
import { AppText } from '../ui/AppText';

interface RecordTextsProps {
  texts: TextFields;
  settings: RecordSettings;
}

/** Everything that was typed into a record of any kind, as text that can be copied. */
export function RecordTexts({ texts, settings }: RecordTextsProps): ReactElement {
  const filledFields = Object.entries(texts).filter(([, text]) => text !== '');
  return (
    <>
      {filledFields.map(([name, text]) =>
        typeof text === 'string' ? (
          <AppText key={name} selectable variant={name === 'title' ? 'heading' : 'body'}>
            {text}
          </AppText>
        ) : (
          <RichTextView key={name} document={text} />
        )
      )}
      {listSettingTexts(settings).map((text, index) => (
        <AppText key={index} selectable>{`• ${text}`}</AppText>
      ))}
    </>
  );
}
