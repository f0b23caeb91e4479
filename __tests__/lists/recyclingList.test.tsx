import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { RecyclingList } from '../../src/lists/RecyclingList';

const LAYOUT_EVENT = { nativeEvent: { layout: { width: 390, height: 60 } } };

function NameList({ names, initialScrollIndex = undefined }) {
  return (
    <RecyclingList
      data={names}
      initialScrollIndex={initialScrollIndex}
      keyExtractor={String}
      renderItem={({ item }) => <Text>{String(item)}</Text>}
    />
  );
}

function getLayoutHandler(name) {
  let element = screen.getByText(name);
  while (!element.props.onLayout) {
    element = element.parent;
  }
  return element.props.onLayout;
}

it.each([
  ['removed', ['Maya']],
  ['moved up', ['Sam']],
])('accepts a late layout event of a row that was %s', (_change, names) => {
  render(<NameList names={['Maya', 'Sam']} />);
  const onLayout = getLayoutHandler('Sam');

  screen.rerender(<NameList names={names} />);
  act(() => onLayout(LAYOUT_EVENT));

  expect(screen.getByText(names[0])).toBeOnTheScreen();
});

it('opens at the last row when initialScrollIndex is past the end', () => {
  render(<NameList names={['Maya', 'Sam']} initialScrollIndex={5} />);

  expect(screen.getByText('Sam')).toBeOnTheScreen();
});
