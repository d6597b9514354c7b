import { render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { List } from '~/ui/presentation/List';

let mockListHeight: number;

// Jest has no layout, so these give the sizes of the list and of a row.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: mockListHeight }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: mockListHeight }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
}));

/** Has a row for each letter. */
function LetterList({ letters }: { letters: string }): ReactElement {
  return (
    <List
      data={[...letters]}
      drawDistance={0}
      keyExtractor={letter => letter}
      renderItem={({ item }) => <Text role="listitem">{item}</Text>}
    />
  );
}

function getMountedLetters(): string {
  const letters = screen.getAllByRole('listitem').map(({ props }) => props.children);
  return letters.sort().join('');
}

function getLayoutHandler(letter: string): (event: object) => void {
  let element = screen.getByText(letter);
  while (element.parent && !element.props.onLayout) element = element.parent;
  return element.props.onLayout;
}

describe('List', () => {
  beforeEach(() => {
    mockListHeight = 950;
  });

  it('ignores the layout event of a row that has been removed', () => {
    render(<LetterList letters="abc" />);
    const handleLayout = getLayoutHandler('c');

    screen.rerender(<LetterList letters="a" />);

    const layout = { x: 0, y: 200, width: 400, height: 100 };
    expect(() => handleLayout({ nativeEvent: { layout } })).not.toThrow();
  });

  it('pools no row that has left the view', () => {
    render(<LetterList letters="abcdefghijkl" />);

    mockListHeight = 350;
    screen.rerender(<LetterList letters="abcdefghijkl" />);

    expect(getMountedLetters()).toBe('abcd');
  });
});
