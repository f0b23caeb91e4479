import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { EmptyState } from '../../src/components/EmptyState';
import { ListRow } from '../../src/components/ListRow';
import { ScreenHeader } from '../../src/components/ScreenHeader';
import { SegmentedControl } from '../../src/components/SegmentedControl';
import { Text } from '../../src/components/Text';
import { ServicesContext } from '../../src/services/ServicesContext';
import { createTestServices } from '../support/testServices';

function renderAtFontScale(fontScale: number, element) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
  render(
    <ServicesContext value={createTestServices()}>{element}</ServicesContext>,
  );
}

it.each([
  [1, 1],
  [2, 3],
])(
  'at font scale %d, a row’s title has up to %d lines',
  (fontScale, expectedLineCount) => {
    renderAtFontScale(fontScale, <ListRow title="Move plan" subtitle="Sam" />);

    expect(screen.getByText('Move plan')).toHaveProp(
      'numberOfLines',
      expectedLineCount,
    );
  },
);

it.each([
  [1, 'row'],
  [2, 'column'],
])('at font scale %d, segments form a %s', (fontScale, flexDirection) => {
  const options = [
    { value: 'read', label: 'Read' },
    { value: 'write', label: 'Write' },
  ];
  renderAtFontScale(
    fontScale,
    <SegmentedControl
      label="Access"
      options={options}
      value="read"
      onChange={jest.fn()}
    />,
  );

  expect(screen.getByLabelText('Access')).toHaveStyle({ flexDirection });
});

it.each([
  [1, 1],
  [2, 0],
])(
  'at font scale %d, an empty state has %d illustrations',
  (fontScale, expectedCount) => {
    renderAtFontScale(
      fontScale,
      <EmptyState
        title="Trash is empty"
        message=""
        illustration={<Text>Illustration</Text>}
      />,
    );

    expect(screen.queryAllByText('Illustration')).toHaveLength(expectedCount);
  },
);

it('stops all text in a header at 150%', () => {
  renderAtFontScale(
    2,
    <ScreenHeader title="Inbox" actions={<Text>Mark all read</Text>} />,
  );

  expect(screen.getByText('Mark all read')).toHaveProp(
    'maxFontSizeMultiplier',
    1.5,
  );
});
