// Plans and past workouts, put in through the API.
import {newPlan, planDay, putPlan, workout} from '../../backend/test/support/bodies.js';

export {daysAgo} from '../../backend/test/support/bodies.js';

/** `days` maps each label to its items: `{'Day A': [['Chest press', {sets: 2}], ...]}`. */
export function assignPlan(gym, member, days) {
  const itemOf = ([name, fields]) => ({exerciseId: gym.exerciseId(name), ...fields});
  const planDays = Object.entries(days).map(([label, items]) =>
    planDay(label, ...items.map(itemOf)),
  );
  return putPlan(gym.admin, newPlan(member, planDays, {activate: true}));
}

/** `sets` are `[exerciseName, weightKg, reps, extras?]`; `fields` may give `startedAt`. */
export function logWorkout(gym, member, sets, fields) {
  const withIds = sets.map(([name, ...values]) => [gym.exerciseId(name), ...values]);
  return member.post('/sessions', workout(withIds, fields));
}
