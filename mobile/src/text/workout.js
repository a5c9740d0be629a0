import {platesPerSide} from '../../../rules/plates.js';
import {RECORD_NAMES} from '../../../rules/vocabulary.js';
import {setNumber, upNext} from '../../../rules/workout/blocks.js';
import {dotted} from './training';

/** "set 2", or "warm-up" and then "warm-up 2". */
export function setName(block, set) {
  const warmups = block.sets.filter(each => each.warmup);
  if (!set.warmup) {
    return `set ${setNumber(block, set)}`;
  }
  return warmups.length > 1 ? `warm-up ${warmups.indexOf(set) + 1}` : 'warm-up';
}

/** "Next: Chest press, set 3", or null when nothing is left. */
export function nextSetName(workout, exercises) {
  const next = upNext(workout);
  return (
    next && `Next: ${exercises.get(next.block.exerciseId)?.name}, ${setName(next.block, next.set)}`
  );
}

export function platesText(weightKg, exercise, units) {
  const load = platesPerSide(weightKg, exercise, units);
  if (!load) {
    return 'Lighter than the bar';
  }
  return dotted(
    load.plates.length > 0 ? `Each side: ${load.plates.join(' + ')}` : 'No plates',
    `${load.bar} ${units} bar`,
    load.short > 0 && `${load.short} ${units} short`,
  );
}

export const recordNotice = kind => `New ${RECORD_NAMES[kind]}`;
