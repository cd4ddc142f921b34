import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { VirtualList } from '../../src/components/ui/VirtualList';

const buildList = data => (
  <VirtualList data={data} renderItem={({ item }) => <Text>{item}</Text>} />
);

test('ignores a layout event that arrives after its row was removed', async () => {
  render(buildList(['first', 'second']));
  await screen.findByText('second');
  let cell = screen.getByText('second');
  while (!cell.props.onLayout) cell = cell.parent;
  const { onLayout } = cell.props;

  screen.rerender(buildList(['first']));

  expect(() => onLayout({ nativeEvent: { layout: { width: 390, height: 50 } } })).not.toThrow();
});
