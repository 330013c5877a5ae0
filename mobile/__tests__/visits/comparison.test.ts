import { formatPairInterval, replacePairSide, selectDefaultPair } from '../../lib/domain/comparison';
import { clampOffset, fitCroppedFrame } from '../../lib/domain/geometry';

/** `tags` is chronological. */
function selectDefaultIndexes(tags) {
  const pair = selectDefaultPair(tags.map(([kind, zone], index) => ({ kind, zone, index })));
  return pair && [pair.before.index, pair.after.index];
}

describe('selectDefaultPair', () => {
  test('selects the earliest before and the latest after', () => {
    expect(
      selectDefaultIndexes([
        ['before', 'Lips'],
        ['after', 'Lips'],
        ['before', 'Lips'],
        ['after', 'Lips'],
      ]),
    ).toEqual([0, 3]);
  });

  test('selects the zone with the latest after, among zones with both kinds', () => {
    const tags = [
      ['before', 'Lips'],
      ['before', 'Neck'],
      ['after', 'Lips'],
      ['after', 'Neck'],
      ['after', 'Chin'],
    ];

    expect(selectDefaultIndexes(tags)).toEqual([1, 3]);
  });

  test('ignores case and spaces in zones', () => {
    expect(
      selectDefaultIndexes([
        ['other', null],
        ['before', 'Fore head'],
        ['after', 'forehead'],
      ]),
    ).toEqual([1, 2]);
  });

  test('falls back to the earliest and the latest photo', () => {
    expect(
      selectDefaultIndexes([
        ['other', null],
        ['before', 'Lips'],
        ['after', 'Neck'],
      ]),
    ).toEqual([0, 2]);
  });

  test('returns null for one photo', () => {
    expect(selectDefaultIndexes([['before', null]])).toBeNull();
  });
});

describe('replacePairSide', () => {
  const pair = { before: { id: 'a' }, after: { id: 'b' } };

  test('keeps the other side', () => {
    expect(replacePairSide(pair, 'after', { id: 'c' })).toEqual({ before: { id: 'a' }, after: { id: 'c' } });
  });

  test('swaps the sides for the photo of the other side', () => {
    expect(replacePairSide(pair, 'after', { id: 'a' })).toEqual({ before: { id: 'b' }, after: { id: 'a' } });
  });
});

test.each([
  ['30 days', new Date(2027, 2, 1, 18), new Date(2027, 2, 31, 9)],
  ['1 day', new Date(2027, 2, 1, 23, 50), new Date(2027, 2, 2, 0, 10)],
  ['Same day', new Date(2027, 2, 1, 0, 10), new Date(2027, 2, 1, 23, 50)],
  ['2 days', new Date(2027, 2, 3), new Date(2027, 2, 1)],
])('formatPairInterval counts calendar days: %s', (expectedText, beforeDate, afterDate) => {
  const pair = { before: { takenAt: beforeDate.toISOString() }, after: { takenAt: afterDate.toISOString() } };

  expect(formatPairInterval(pair)).toBe(expectedText);
});

describe('fitCroppedFrame', () => {
  test('fills an area with a similar aspect ratio', () => {
    const { frameSize } = fitCroppedFrame({ width: 3, height: 4 }, { width: 360, height: 400 });

    expect(frameSize).toEqual({ width: 360, height: 400 });
  });

  test('shrinks the frame instead of cropping more than a sixth', () => {
    expect(fitCroppedFrame({ width: 2, height: 1 }, { width: 300, height: 400 })).toEqual({
      frameSize: { width: 300, height: 180 },
      contentSize: { width: 360, height: 180 },
    });
  });
});

describe('clampOffset', () => {
  test('stops at the edge of the content', () => {
    expect(clampOffset(-500, 600, 200)).toBe(-200);
  });

  test('centres content that is smaller than the frame', () => {
    expect(clampOffset(50, 100, 200)).toBe(0);
  });
});
