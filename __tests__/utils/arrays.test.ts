import { moveItem, replaceItem } from '../../src/utils/arrays';

it.each([
  [0, 1, ['b', 'a', 'c']],
  [2, 0, ['c', 'a', 'b']],
])(
  'moveItem moves index %d to index %d',
  (fromIndex, toIndex, expectedItems) => {
    expect(moveItem(['a', 'b', 'c'], fromIndex, toIndex)).toEqual(
      expectedItems,
    );
  },
);

it('replaceItem appends at an index equal to the length', () => {
  expect(replaceItem(['a'], 1, 'b')).toEqual(['a', 'b']);
});
