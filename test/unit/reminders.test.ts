import {
  hasRoomFor,
  reminderDraftSchema,
  reminderFrom,
  timeText,
  weekdaysText,
} from '../../src/domain/reminders';
import { reminder } from '../support/fixtures';

const draft = { time: '18:00', weekdays: [1, 4], label: 'Dinner', target: 'meal' };
const refusedFields = (fields) =>
  reminderDraftSchema.safeParse({ ...draft, ...fields }).error?.issues.map(({ path }) => path[0]);
const labelOf = (fields) => reminderFrom('a', { ...draft, ...fields }, true).label;

test('a reminder needs a weekday and a real time', () => {
  expect(refusedFields({})).toBeUndefined();
  expect(refusedFields({ weekdays: [] })).toEqual(['weekdays']);
  expect(refusedFields({ time: '24:00' })).toEqual(['time']);
});

test('a label is trimmed, and then holds 40 characters', () => {
  expect(labelOf({ label: '  Soak beans ' })).toBe('Soak beans');
  expect(refusedFields({ label: ` ${'a'.repeat(40)} ` })).toBeUndefined();
  expect(refusedFields({ label: 'a'.repeat(41) })).toEqual(['label']);
});

test('a blank label becomes the name of the target', () => {
  expect(labelOf({ label: '' })).toBe('Meal');
  expect(labelOf({ label: '  ', target: 'shopping' })).toBe('Shopping');
});

test('each weekday of each reminder has its own notification, while it is on', () => {
  const ids = ['a', 'b'].flatMap((id) => reminderFrom(id, draft, true).osNotificationIds);
  expect(new Set(ids).size).toBe(4);
  expect(reminderFrom('a', draft, false).osNotificationIds).toEqual([]);
});

test('eight can be on at once, and each of them can still be edited', () => {
  const seven = [...'abcdefg'].map((id) => reminder(id));
  expect(hasRoomFor([...seven, reminder('h', { enabled: false })], 'new')).toBe(true);
  expect(hasRoomFor([...seven, reminder('h')], 'new')).toBe(false);
  expect(hasRoomFor([...seven, reminder('h')], 'h')).toBe(true);
});

test.each([
  ['00:05', '12:05 AM'],
  ['12:00', '12:00 PM'],
  ['18:30', '6:30 PM'],
])('%s follows the phone’s clock style', (time, twelveHour) => {
  expect([timeText(time, true), timeText(time, false)]).toEqual([time, twelveHour]);
});

test.each([
  [[0, 1, 2, 3, 4, 5, 6], 'every day'],
  [[5, 4, 3, 2, 1], 'weekdays'],
  [[0, 6], 'weekends'],
  [[0, 1, 4], 'Mon, Thu, Sun'],
])('the weekdays %j read "%s"', (weekdays, text) => {
  expect(weekdaysText(weekdays)).toBe(text);
});
