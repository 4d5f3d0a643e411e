import { FlashList } from '@shopify/flash-list';
import { renderAsync, screen } from '@testing-library/react-native';
import { Text, View, type ViewProps } from 'react-native';

const LAYOUT_EVENT = {
  nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 60 } },
};

const Cell = (props: ViewProps) => <View testID="cell" {...props} />;

const NameList = ({ names }: { names: string[] }) => (
  <FlashList
    data={names}
    renderItem={({ item }) => <Text>{item}</Text>}
    CellRendererComponent={Cell}
  />
);

// Covers the package's patch.
it('ignores the layout event of a row that has left the list', async () => {
  jest.useFakeTimers();
  await renderAsync(<NameList names={['Camp', 'Spring']} />);
  const { onLayout } = screen.getAllByTestId('cell').at(1)?.props ?? {};

  await screen.rerenderAsync(<NameList names={['Camp']} />);

  expect(() => onLayout(LAYOUT_EVENT)).not.toThrow();
});
