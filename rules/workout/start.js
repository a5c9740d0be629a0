// `context` is `{exercises, history, newId, now}`: the catalogue by id, and sessions newest first.
import {groupSets} from '../history.js';
import {prefillItem} from '../prefill.js';
import {DEFAULT_REST_SEC} from '../restTimer.js';

export const newSet = (values, newId) => ({
  prefilled: {weightKg: values.weightKg, reps: values.reps},
  ...values,
  id: newId(),
  loggedAt: null,
});

export const newBlock = (exerciseId, {sets, last = [], readyForMore = false}, newId) => ({
  id: newId(),
  exerciseId,
  planItemId: null,
  substitutedFrom: null,
  target: null,
  coachNote: null,
  restSec: DEFAULT_REST_SEC,
  supersetId: null,
  skipped: false,
  tickedKg: 0,
  last,
  readyForMore,
  sets: sets.map(values => newSet(values, newId)),
});

const targetOf = ({id, exerciseId, sets, repsMin, repsMax, targetWeightKg, restSec}) => ({
  planItemId: id,
  exerciseId,
  sets,
  repsMin,
  repsMax,
  targetWeightKg,
  restSec,
});

/** Items linked by `supersetWithNext` share the id of the first of them. */
function supersetIdOf(items, index) {
  let first = index;
  while (items[first - 1]?.supersetWithNext) {
    first -= 1;
  }
  return items[first].supersetWithNext && items[first + 1] ? items[first].id : null;
}

/** A workout with its own copy of the day's targets; without a day, an empty one. */
export function startWorkout(day, {exercises, history, newId, now}) {
  const items = day?.items ?? [];
  const blocks = items.map((item, index) => ({
    ...newBlock(item.exerciseId, prefillItem(item, exercises.get(item.exerciseId), history), newId),
    planItemId: item.id,
    target: targetOf(item),
    coachNote: item.note,
    restSec: item.restSec,
    supersetId: supersetIdOf(items, index),
  }));
  return {
    clientId: newId(),
    revision: 1,
    planDayId: day?.id ?? null,
    label: day?.label ?? null,
    note: null,
    startedAt: new Date(now).toISOString(),
    finishedAt: null,
    targets: items.map(targetOf),
    blocks,
    focusId: blocks[0]?.id ?? null,
    rest: null,
  };
}

/** A finished session, opened to be corrected as its next revision. */
export function reopenSession(session, {newId}) {
  const blocks = groupSets(session).map(
    ({exerciseId, planItemId, substitutedFrom, target, sets}) => ({
      ...newBlock(exerciseId, {sets: []}, newId),
      planItemId,
      substitutedFrom,
      target,
      tickedKg: Math.max(...sets.map(set => set.weightKg)),
      sets: sets.map(({id, loggedAt, weightKg, reps, warmup}) => ({
        ...newSet({weightKg, reps, warmup}, () => id),
        loggedAt,
      })),
    }),
  );
  const {clientId, revision, planDayId, label, note, startedAt, finishedAt, targets} = session;
  return {
    clientId,
    revision: revision + 1,
    planDayId,
    label,
    note,
    startedAt,
    finishedAt,
    targets,
    blocks,
    focusId: blocks[0]?.id ?? null,
    rest: null,
  };
}
