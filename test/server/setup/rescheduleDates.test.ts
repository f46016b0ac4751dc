import {addDays, listDates} from '@chalkmark/contract';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {
  rescheduleRoundDate,
  rescheduleValidDays,
} from '../../../backend/src/competitions/rescheduleDates';

const WEEKEND = {startDate: '2027-03-27', endDate: '2027-03-28'};
const NEXT_WEEKEND = {startDate: '2027-04-03', endDate: '2027-04-04'};

const dateRange = fc
  .tuple(fc.nat(20), fc.nat(5))
  .map(([offset, extraDayCount]) => ({
    startDate: addDays('2028-02-20', offset),
    endDate: addDays('2028-02-20', offset + extraDayCount),
  }));

test('a pass for the whole competition is valid on exactly its new days', () => {
  fc.assert(
    fc.property(dateRange, dateRange, (before, after) => {
      expect(rescheduleValidDays(listDates(before), before, after)).toEqual(
        listDates(after),
      );
    }),
    {seed: 1},
  );
});

test('rounds stay in order and within the competition', () => {
  fc.assert(
    fc.property(dateRange, dateRange, (before, after) => {
      const dates = listDates(before).map(date =>
        rescheduleRoundDate(date, before, after),
      );
      expect(dates).toEqual([...dates].sort());
      expect(listDates(after)).toEqual(expect.arrayContaining(dates));
    }),
    {seed: 1},
  );
});

test("a second day's pass moves to the new second day", () => {
  expect(rescheduleValidDays(['2027-03-28'], WEEKEND, NEXT_WEEKEND)).toEqual([
    '2027-04-04',
  ]);
});

test("a single day's pass gains no day when the competition starts earlier", () => {
  expect(
    rescheduleValidDays(['2027-03-28'], WEEKEND, {
      ...WEEKEND,
      startDate: '2027-03-26',
    }),
  ).toEqual(['2027-03-28']);
});

test('a rehearsal day outside the competition is kept', () => {
  expect(
    rescheduleValidDays(['2027-03-20', '2027-03-27'], WEEKEND, NEXT_WEEKEND),
  ).toEqual(['2027-03-20', '2027-04-03']);
});
