import * as fc from 'fast-check';

import {
  extended,
  hasFinished,
  paused,
  remainingMs,
  resumed,
  timerText,
  woundTimer,
} from '../../src/domain/timers';
import { HOUR, MINUTE, SECOND, SEEDED } from '../support/fixtures';

const at = (time) => Date.parse(`2027-01-07T${time}Z`);
const started = (minutes, time) => resumed(woundTimer(1, 'Rice', minutes * 60), at(time));

test('timers keep true time from what is stored alone', () => {
  const [rice, curry] = JSON.parse(JSON.stringify([started(20, '18:00'), started(10, '18:05')]));
  expect(timerText(rice, at('18:12'))).toBe('8:00');
  expect(timerText(curry, at('18:12'))).toBe('3:00');
  expect(timerText(curry, at('18:16'))).toBe('Finished 1 min ago');
});

test.each([
  [0, '1:05:00'],
  [5 * MINUTE + SECOND, '59:59'],
  [65 * MINUTE - 1, '0:01'],
  [65 * MINUTE, 'Finished'],
  [66 * MINUTE - 1, 'Finished'],
  [155 * MINUTE, 'Finished 1 hr 30 min ago'],
])('%d ms into 65 minutes reads %s', (elapsed, text) => {
  expect(timerText(started(65, '18:00'), at('18:00') + elapsed)).toBe(text);
});

test('a paused timer holds its time, and goes on from there', () => {
  const held = paused(started(10, '18:00'), at('18:04'));
  expect(timerText(held, at('21:00'))).toBe('6:00');
  expect(timerText(resumed(held, at('21:00')), at('21:01'))).toBe('5:00');
});

test('an extra minute on a finished timer counts from the tap', () => {
  expect(timerText(extended(started(10, '18:00'), at('18:30')), at('18:30'))).toBe('1:00');
});

test('through any pauses and extensions, a timer loses only the time it has run', () => {
  const moves = fc.array(fc.tuple(fc.constantFrom(paused, resumed, extended), fc.nat(5 * MINUTE)));
  fc.assert(
    fc.property(moves, (taps) => {
      let [timer, now, left, running] = [started(60, '18:00'), at('18:00'), HOUR, true];
      for (const [move, afterMs] of taps) {
        now += afterMs;
        if (running) left -= afterMs;
        if (move === extended) left += MINUTE;
        else running = move === resumed;
        timer = move(timer, now);
        expect(remainingMs(timer, now)).toBe(left);
      }
      expect(hasFinished(timer, now + left - 1)).toBe(false);
      expect(hasFinished(timer, now + left)).toBe(running);
    }),
    SEEDED,
  );
});
