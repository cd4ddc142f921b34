import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { Text } from 'react-native';

import { assertInjectableProps } from './injectedProps';

/** Shows the file's bytes as text. The end-to-end tests cover the real renderer. */
export default function DocumentRenderer({
  ref,
  format,
  readChunk,
  onResult,
  onHtml,
  ...otherProps
}) {
  assertInjectableProps(otherProps);
  const [text, setText] = useState('');
  useImperativeHandle(ref, () => ({ requestHtml: () => onHtml(`<p>${text}</p>`) }));

  const loadText = useEffectEvent(() =>
    readChunk(0).then(base64 => {
      const content = atob(base64);
      setText(content);
      onResult(format !== 'pdf' || content.startsWith('%PDF') ? 'rendered' : 'damaged');
    })
  );
  useEffect(() => void loadText(), []);

  return <Text>{text}</Text>;
}
