import * as fc from 'fast-check';

import {parseClockTime, serializeClockTime} from './clockTime';
import {
  DEFAULT_RANGE,
  findOverlaps,
  getCoveredMinutes,
  hasOverlap,
  intersectsAnyRange,
  isValidRange,
  MAX_RANGES_PER_DAY,
  setRangeBound,
  STEP_MIN,
  suggestNextRange,
} from './ranges';

fc.configureGlobal({seed: 20270108, numRuns: 500});

// The oracle treats a day as 96 slots and counts the ranges that cover each.
const SLOT_COUNT = 96;
const SLOTS = Array.from({length: SLOT_COUNT}, (_, index) => index * STEP_MIN);

const listCoveredSlots = (ranges, minRangeCount = 1) =>
  SLOTS.filter(
    slot =>
      ranges.filter(
        ({start, end}) =>
          parseClockTime(start) <= slot && slot < parseClockTime(end),
      ).length >= minRangeCount,
  );

const rangeArbitrary = fc
  .tuple(
    fc.nat(SLOT_COUNT - 1),
    fc.oneof(
      fc.integer({min: 1, max: 8}),
      fc.integer({min: 1, max: SLOT_COUNT}),
    ),
  )
  .map(([startIndex, slotCount]) => ({
    start: serializeClockTime(startIndex * STEP_MIN),
    end: serializeClockTime(
      Math.min(startIndex + slotCount, SLOT_COUNT) * STEP_MIN,
    ),
  }));
const dayArbitrary = fc.array(rangeArbitrary, {
  minLength: 1,
  maxLength: MAX_RANGES_PER_DAY,
});
const minuteArbitrary = fc.nat(1439);

describe('overlaps', () => {
  test('are exactly the slots that two or more ranges cover', () => {
    fc.assert(
      fc.property(dayArbitrary, ranges => {
        const slots = findOverlaps(ranges).flatMap(overlap =>
          listCoveredSlots([overlap]),
        );

        expect(slots).toEqual(listCoveredSlots(ranges, 2));
      }),
    );
  });

  test('exist between two ranges only when they share a slot', () => {
    fc.assert(
      fc.property(rangeArbitrary, rangeArbitrary, (first, second) => {
        expect(intersectsAnyRange(first, [second])).toBe(
          listCoveredSlots([first, second], 2).length > 0,
        );
      }),
    );
  });

  test('exclude ranges that touch', () => {
    expect(
      hasOverlap([
        {start: '09:00', end: '13:00'},
        {start: '13:00', end: '15:00'},
      ]),
    ).toBe(false);
  });

  test('count once in the covered minutes', () => {
    fc.assert(
      fc.property(dayArbitrary, ranges => {
        expect(getCoveredMinutes(ranges)).toBe(
          listCoveredSlots(ranges).length * STEP_MIN,
        );
      }),
    );
  });
});

describe('a suggested range', () => {
  test('starts where the last range ends', () => {
    fc.assert(
      fc.property(dayArbitrary, ranges => {
        const lastEnd = serializeClockTime(
          listCoveredSlots(ranges).at(-1) + STEP_MIN,
        );
        fc.pre(lastEnd !== '24:00');

        expect(suggestNextRange(ranges).start).toBe(lastEnd);
      }),
    );
  });

  test('is valid', () => {
    fc.assert(
      fc.property(dayArbitrary, ranges => {
        expect(isValidRange(suggestNextRange(ranges))).toBe(true);
      }),
    );
  });

  test('is free while the day has a free slot', () => {
    fc.assert(
      fc.property(dayArbitrary, ranges => {
        fc.pre(listCoveredSlots(ranges).length < SLOT_COUNT);

        expect(intersectsAnyRange(suggestNextRange(ranges), ranges)).toBe(
          false,
        );
      }),
    );
  });

  test('is the default on an empty day', () => {
    expect(suggestNextRange([])).toEqual(DEFAULT_RANGE);
  });
});

describe('a picked time', () => {
  test('lands on a 15-minute step', () => {
    fc.assert(
      fc.property(
        rangeArbitrary,
        fc.constantFrom('start', 'end'),
        minuteArbitrary,
        (range, bound, minuteOfDay) => {
          expect(setRangeBound(range, bound, minuteOfDay)[bound]).toMatch(
            /^\d\d:(00|15|30|45)$/,
          );
        },
      ),
    );
  });

  test('keeps a range valid when it is the start', () => {
    fc.assert(
      fc.property(rangeArbitrary, minuteArbitrary, (range, minuteOfDay) => {
        expect(isValidRange(setRangeBound(range, 'start', minuteOfDay))).toBe(
          true,
        );
      }),
    );
  });

  test.each([
    ['of 00:00 ends the day', 'end', '00:00', {start: '09:00', end: '24:00'}],
    [
      'of 00:00 starts the day',
      'start',
      '00:00',
      {start: '00:00', end: '11:00'},
    ],
    [
      'past the end moves the end',
      'start',
      '14:00',
      {start: '14:00', end: '16:00'},
    ],
    [
      'moves the end no later than midnight',
      'start',
      '23:45',
      {start: '23:45', end: '24:00'},
    ],
  ])('%s', (_name, bound, clockTime, expected) => {
    expect(
      setRangeBound(
        {start: '09:00', end: '11:00'},
        bound,
        parseClockTime(clockTime),
      ),
    ).toEqual(expected);
  });
});
