import { findActiveWatches, isWatchSelectionRequired } from '../src/index.ts';

const watches = [
  { networkId: 'newer', createdAt: '2027-01-02T00:00:00.000Z' },
  { networkId: 'older', createdAt: '2027-01-01T00:00:00.000Z' },
];

describe.each([
  ['pro', null, ['newer', 'older'], false],
  ['free', null, ['older'], true],
  ['free', 'newer', ['newer'], false],
  ['free', 'removed', ['older'], true],
])('on the %s tier with selectedNetworkId %s', (tier, selectedNetworkId, activeIds, isRequired) => {
  test(`the active watches are ${activeIds}`, () => {
    const activeWatches = findActiveWatches({ watches, selectedNetworkId }, tier);
    expect(activeWatches.map(watch => watch.networkId)).toEqual(activeIds);
  });

  test(`isWatchSelectionRequired is ${isRequired}`, () => {
    expect(isWatchSelectionRequired({ watches, selectedNetworkId }, tier)).toBe(isRequired);
  });
});

test('a single watch requires no selection', () => {
  const selection = { watches: watches.slice(1), selectedNetworkId: null };
  expect(isWatchSelectionRequired(selection, 'free')).toBe(false);
});
