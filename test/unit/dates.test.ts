/** @jest-environment ./test/support/zoneEnvironment.js */
import * as fc from 'fast-check';

import { dateText, localDate, mondayAfter } from '../../src/domain/calendar';
import { currentDay, dateOfDay, startDateFor, startsText } from '../../src/domain/currentDay';
import { parseTime, timeOf } from '../../src/domain/reminders';
import { SEEDED } from '../support/fixtures';

const dayAt = (startDate, instant) => currentDay(startDate, localDate(new Date(instant)), []);

describe('the day turns at local midnight when the clocks change', () => {
  test.each([
    ['America/New_York', '2027-03-08', '2027-03-14T23:59-04:00', 7],
    ['America/New_York', '2027-03-08', '2027-03-15T00:30-04:00', 8],
    ['America/New_York', '2027-11-01', '2027-11-07T23:30-05:00', 7],
    ['America/New_York', '2027-11-01', '2027-11-08T00:00-05:00', 8],
    ['Australia/Sydney', '2027-04-01', '2027-04-04T23:30+10:00', 4],
    ['Australia/Sydney', '2027-10-01', '2027-10-04T00:30+11:00', 4],
    // Here the start date has no midnight: the clocks skip it.
    ['America/Santiago', '2027-09-05', '2027-09-05T01:00-03:00', 1],
    ['America/Santiago', '2027-09-05', '2027-09-06T00:00-03:00', 2],
  ])('in %s, from %s, %s is Day %d', (zone, startDate, instant, day) => {
    setTimeZone(zone);
    expect(dayAt(startDate, instant)).toBe(day);
  });
});

test('a traveler is on the day of the place they are in', () => {
  setTimeZone('America/Los_Angeles');
  expect(dayAt('2027-01-11', '2027-01-13T03:00Z')).toBe(2);
  setTimeZone('Asia/Tokyo');
  expect(dayAt('2027-01-11', '2027-01-13T03:00Z')).toBe(3);
});

describe.each([
  ['Pacific/Pago_Pago', 660],
  ['America/New_York', 300],
  ['UTC', 0],
  ['Europe/Berlin', -60],
  ['Asia/Kolkata', -330],
  ['Pacific/Kiritimati', -840],
])('in %s', (zone, minutesBehindUtc) => {
  beforeEach(() => {
    setTimeZone(zone);
    expect(new Date(2027, 0, 7).getTimezoneOffset()).toBe(minutesBehindUtc);
  });

  test('the start date is Day 1 from its first minute to its last', () => {
    expect(dayAt('2027-01-11', '2027-01-11T00:00')).toBe(1);
    expect(dayAt('2027-01-11', '2027-01-11T23:59')).toBe(1);
    expect(dayAt('2027-01-11', '2027-01-12T00:00')).toBe(2);
  });

  test('a start in the future is Day 1, and says when it comes', () => {
    expect(dayAt('2027-01-11', '2027-01-07T12:00')).toBe(1);
    expect(startsText('2027-01-11', '2027-01-07')).toBe('Starts Monday');
    expect(startsText('2027-01-11', '2027-01-10')).toBe('Starts tomorrow');
    expect(startsText('2027-01-11', '2027-01-04')).toBe('Starts Monday, Jan 11');
    expect(startsText('2027-01-11', '2027-01-11')).toBeUndefined();
  });

  test('a start long past stops at Day 14', () => {
    expect(dayAt('2027-01-11', '2027-01-25T12:00')).toBe(14);
    expect(dayAt('2019-06-01', '2027-01-07T12:00')).toBe(14);
  });

  test('a date keeps its weekday', () => {
    expect(dateText('2027-01-07')).toBe('Thursday, Jan 7');
    expect(mondayAfter('2027-01-07')).toBe('2027-01-11');
  });

  test('continuing from a day moves the start so that today is that day', () => {
    expect(startDateFor(5, '2027-01-17')).toBe('2027-01-13');
    const dateAfter = (days) => new Date(Date.UTC(2027, 0, 1 + days)).toISOString().slice(0, 10);
    fc.assert(
      fc.property(fc.nat(730), fc.integer({ min: 1, max: 14 }), (offset, day) => {
        const [start, today] = [dateAfter(offset), dateAfter(offset + day - 1)];
        expect(startDateFor(day, today)).toBe(start);
        expect(currentDay(start, today, [])).toBe(day);
        expect(dateOfDay(day, start)).toBe(today);
      }),
      SEEDED,
    );
  });

  test('a reminder keeps its wall-clock time, even one that a clock change skips', () => {
    const times = ['00:00', '02:30', '23:59'];
    expect(times.map((time) => timeOf(parseTime(time)))).toEqual(times);
  });
});
