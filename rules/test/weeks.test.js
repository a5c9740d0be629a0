import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {DAY_MS, dayNumber, sessionsInWeekOf, weekNumber, weekSoFar} from '../weeks.js';

const BERLIN = 'Europe/Berlin';
const sessionsAt = (...times) => times.map(startedAt => ({startedAt}));

test("Sunday 23:30 UTC counts for Monday's week in Berlin", () => {
  const time = '2027-01-10T23:30:00Z';
  assert.equal(weekNumber(time, BERLIN), weekNumber('2027-01-11T12:00:00Z', BERLIN));
  assert.equal(weekNumber(time, BERLIN), weekNumber(time, 'UTC') + 1);
});

test('28 December 2026 and 3 January 2027 are one week with two sessions', () => {
  const inWeek = sessionsAt('2027-01-03T10:00:00Z', '2026-12-28T10:00:00Z');
  const all = [
    ...sessionsAt('2027-01-04T10:00:00Z'),
    ...inWeek,
    ...sessionsAt('2026-12-27T10:00:00Z'),
  ];
  assert.deepEqual(sessionsInWeekOf(all, '2026-12-30T10:00:00Z', BERLIN), inWeek);
});

test('the week in which the clocks go back holds all of its 169 hours', () => {
  const mondayMidnight = sessionsAt('2026-10-18T22:00:00Z');
  assert.equal(sessionsInWeekOf(mondayMidnight, '2026-10-25T22:59:00Z', BERLIN).length, 1);
  assert.equal(sessionsInWeekOf(mondayMidnight, '2026-10-25T23:00:00Z', BERLIN).length, 0);
});

test("the week so far marks trained days and today in the gym's zone", () => {
  const sessions = sessionsAt(
    '2027-01-05T18:00:00Z',
    '2027-01-03T23:30:00Z',
    '2027-01-02T10:00:00Z',
  );
  const week = weekSoFar(sessions, Date.parse('2027-01-05T23:30:00Z'), BERLIN);
  assert.deepEqual(
    week.map(day => day.trained),
    [true, true, false, false, false, false, false],
  );
  assert.deepEqual(
    week.map(day => day.isToday),
    [false, false, true, false, false, false, false],
  );
});

test('in any zone the week number goes up by one on Mondays, and only then', () => {
  const zones = fc.constantFrom(
    BERLIN,
    'America/Los_Angeles',
    'Asia/Kathmandu',
    'Pacific/Auckland',
  );
  const times = fc.integer({min: Date.UTC(2020, 0), max: Date.UTC(2040, 0)});
  const property = fc.property(times, zones, (time, timeZone) => {
    const later = time + DAY_MS / 2;
    const weekday = at => new Date(at).toLocaleDateString('en', {timeZone, weekday: 'long'});
    const isNewDay = weekday(later) !== weekday(time);
    const isNewWeek = isNewDay && weekday(later) === 'Monday';
    assert.equal(dayNumber(later, timeZone) - dayNumber(time, timeZone), Number(isNewDay));
    assert.equal(weekNumber(later, timeZone) - weekNumber(time, timeZone), Number(isNewWeek));
  });
  fc.assert(property, {seed: 1, numRuns: 300});
});
