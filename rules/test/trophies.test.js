import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {earnedTrophies} from '../trophies.js';
import {DAY_MS} from '../weeks.js';

const MONDAY = Date.parse('2026-12-14T08:00:00Z');

const history = sessionsPerWeek =>
  sessionsPerWeek.flatMap((count, week) =>
    Array.from({length: count}, (_, day) =>
      new Date(MONDAY + (week * 7 + day) * DAY_MS).toISOString(),
    ),
  );
const earned = sessionsPerWeek => earnedTrophies(history(sessionsPerWeek), 'Europe/Berlin');

test('two sessions in each of four weeks earn the first streak, across New Year', () => {
  assert.deepEqual(earned([2, 2, 2]), []);
  assert.deepEqual(earned([2, 2, 2, 2]), ['streak_4w']);
});

test('the counts are earned at exactly 50 and 100 sessions', () => {
  const onceAWeek = weeks => earned(Array(weeks).fill(1));
  assert.deepEqual(onceAWeek(49), []);
  assert.deepEqual(onceAWeek(50), ['sessions_50']);
  assert.deepEqual(onceAWeek(99), ['sessions_50']);
  assert.deepEqual(onceAWeek(100), ['sessions_50', 'sessions_100']);
});

test("the gym's zone decides which week a late session falls in", () => {
  const times = [...history([2, 2, 2, 1]), '2027-01-10T23:30:00Z'];
  assert.deepEqual(earnedTrophies(times, 'UTC'), ['streak_4w']);
  assert.deepEqual(earnedTrophies(times, 'Europe/Berlin'), []);
});

test('a streak is any unbroken run of weeks with two sessions, whatever order they arrive in', () => {
  const weeks = fc.array(fc.constantFrom(0, 1, 2, 2, 2, 2, 2, 3, 3, 7), {
    maxLength: 40,
    size: 'max',
  });
  const property = fc.property(weeks, sessionsPerWeek => {
    const marks = sessionsPerWeek.map(count => (count >= 2 ? 'x' : '-')).join('');
    const kinds = earnedTrophies(history(sessionsPerWeek).reverse(), 'Europe/Berlin');
    assert.equal(kinds.includes('streak_4w'), /x{4}/.test(marks));
    assert.equal(kinds.includes('streak_12w'), /x{12}/.test(marks));
  });
  fc.assert(property, {seed: 1, numRuns: 200});
});
