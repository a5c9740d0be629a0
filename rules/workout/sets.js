// Changes to the sets of a workout.
import {harderWeight} from '../prefill.js';
import {startRest} from '../restTimer.js';
import {blockOfSet, isDone, nextOpenBlock, openSets, withBlock, withSet} from './blocks.js';
import {newSet} from './start.js';

/** Where to go after a set, and whether to rest first. A superset rests once a round. */
function afterSet(workout, block, set) {
  const round =
    block.supersetId && !set.warmup
      ? workout.blocks.filter(each => each.supersetId === block.supersetId)
      : [block];
  const inRound = nextOpenBlock(round, block.id);
  const next = inRound ?? nextOpenBlock(workout.blocks, block.id);
  const midRound = round.indexOf(inRound) > round.indexOf(block);
  const planIsDone = !next && workout.planDayId !== null;
  return {focusId: (next ?? block).id, rests: !midRound && !planIsDone};
}

export function tickSet(workout, setId, now) {
  const set = blockOfSet(workout, setId).sets.find(each => each.id === setId);
  if (isDone(set)) {
    return workout;
  }
  if (workout.finishedAt) {
    return withSet(workout, setId, {loggedAt: workout.finishedAt});
  }
  const ticked = withSet(workout, setId, {loggedAt: new Date(now).toISOString()});
  const block = blockOfSet(ticked, setId);
  const {focusId, rests} = afterSet(ticked, block, set);
  return {...ticked, focusId, rest: rests ? startRest(block.restSec, now) : null};
}

export const untickSet = (workout, setId) => ({
  ...withSet(workout, setId, {loggedAt: null}),
  focusId: blockOfSet(workout, setId).id,
  rest: null,
});

/** A new weight carries on to the block's remaining sets that had the same one. */
export const changeWeight = (workout, setId, weightKg) =>
  withBlock(workout, blockOfSet(workout, setId).id, ({sets}) => {
    const position = sets.findIndex(set => set.id === setId);
    const changed = sets[position];
    const follows = (set, index) =>
      index > position &&
      !isDone(set) &&
      set.warmup === changed.warmup &&
      set.weightKg === changed.weightKg;
    return {
      sets: sets.map((set, index) =>
        set === changed || follows(set, index) ? {...set, weightKg} : set,
      ),
    };
  });

/** New reps also fill the block's remaining sets that have none yet. */
export const changeReps = (workout, setId, reps) =>
  withBlock(workout, blockOfSet(workout, setId).id, ({sets}) => ({
    sets: sets.map(set => (set.id === setId || set.reps === null ? {...set, reps} : set)),
  }));

export const markWarmup = (workout, setId, warmup) => withSet(workout, setId, {warmup});

export const addSet = (workout, blockId, newId) =>
  withBlock(workout, blockId, ({sets}) => {
    const {weightKg = null, reps = null} = sets[sets.length - 1] ?? {};
    return {skipped: false, sets: [...sets, newSet({weightKg, reps, warmup: false}, newId)]};
  });

/** A warm-up goes before the work sets, with its weight left for the member to choose. */
export const addWarmup = (workout, blockId, newId) =>
  withBlock(workout, blockId, ({sets}) => {
    const firstWork = sets.findIndex(set => !set.warmup);
    const at = firstWork < 0 ? sets.length : firstWork;
    const {weightKg, reps = null} = sets[at] ?? {};
    const warmup = newSet({weightKg: weightKg === 0 ? 0 : null, reps, warmup: true}, newId);
    return {skipped: false, sets: [...sets.slice(0, at), warmup, ...sets.slice(at)]};
  });

export const removeSet = (workout, setId) =>
  withBlock(workout, blockOfSet(workout, setId).id, ({sets}) => ({
    sets: sets.filter(set => set.id !== setId),
  }));

/** The suggestion holds until the member has done or reweighed a work set. */
export function offersSuggestion(block) {
  const work = block.sets.filter(set => !set.warmup);
  const last = block.last.find(set => !set.warmup);
  return block.readyForMore && !work.some(isDone) && work[0]?.weightKg === last.weightKg;
}

/** One step harder on every work set, from the bottom of the rep range. */
export const takeSuggestion = (workout, blockId, exercise, units) =>
  withBlock(workout, blockId, block => ({
    readyForMore: false,
    sets: block.sets.map(set =>
      openSets(block).includes(set) && !set.warmup
        ? {
            ...set,
            weightKg: harderWeight(set.weightKg, exercise, units),
            reps: block.target.repsMin,
          }
        : set,
    ),
  }));

/** The member has said that this weight is meant, and is not asked about it again. */
export const confirmWeight = (workout, setId, confirmedKg) =>
  withBlock(workout, blockOfSet(workout, setId).id, () => ({confirmedKg}));
