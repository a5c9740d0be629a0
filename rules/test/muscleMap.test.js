import assert from 'node:assert/strict';
import {test} from 'node:test';
import {laggingMuscles, plannedSets, weeklySets} from '../muscleMap.js';
import {MUSCLES} from '../vocabulary.js';
import {DAY_MS} from '../weeks.js';

const NOW = Date.parse('2027-01-06T12:00:00Z');
const exercises = new Map([
  ['press', {primaryMuscle: 'chest', secondaryMuscles: ['triceps']}],
  ['pushdown', {primaryMuscle: 'triceps', secondaryMuscles: ['triceps']}],
]);
const counts = (usual, others) => ({
  ...Object.fromEntries(MUSCLES.map(muscle => [muscle, usual])),
  ...others,
});
const set = (exerciseId, daysAgo, warmup = false) => ({
  exerciseId,
  warmup,
  loggedAt: new Date(NOW - daysAgo * DAY_MS).toISOString(),
});

test('a set counts 1 for its primary muscle and 0.5 for each other muscle', () => {
  const sessions = [{sets: [set('press', 0), set('pushdown', 0)]}, {sets: [set('press', 6.99)]}];
  assert.deepEqual(weeklySets(sessions, exercises, NOW), counts(0, {chest: 2, triceps: 2}));
});

test('warm-ups, sets outside the 7 days and unknown exercises count for nothing', () => {
  const sets = [set('press', 1, true), set('press', 7), set('press', -30), set('unknown', 1)];
  assert.deepEqual(weeklySets([{sets}], exercises, NOW), counts(0));
});

test("a plan's sets are weighted in the same way", () => {
  const days = [
    {items: [{exerciseId: 'press', sets: 3}]},
    {items: [{exerciseId: 'pushdown', sets: 2}]},
  ];
  assert.deepEqual(plannedSets(days, exercises), counts(0, {chest: 3, triceps: 3.5}));
});

test('a group lags below 40% of the median, but not at it', () => {
  assert.deepEqual(laggingMuscles(counts(15, {chest: 5.5, lats: 6, calves: 3})), [
    'calves',
    'chest',
  ]);
});

test('a group lags below 2 sets however low the median is', () => {
  assert.deepEqual(laggingMuscles(counts(2, {abs: 1.5})), ['abs']);
  assert.deepEqual(laggingMuscles(counts(0)), MUSCLES);
});

test('the median is over all 14 groups, untrained ones included', () => {
  const trained = {chest: 20, lats: 20, quads: 20, glutes: 20, abs: 20, biceps: 20, calves: 2};
  const untrained = MUSCLES.filter(muscle => !trained[muscle]);
  assert.deepEqual(laggingMuscles(counts(0, trained)), untrained);
});
