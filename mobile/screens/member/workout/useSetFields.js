import {useState} from 'react';
import {MAX_REPS, readReps, readWeight} from '../../../../rules/setValues.js';
import {inUnits, stepWeight} from '../../../../rules/units.js';
import {changeReps, changeWeight} from '../../../../rules/workout/sets.js';

/**
 * One number of a set as it is typed. Each valid keystroke is stored at once. An invalid one stays
 * in the field with its message, and the stored value goes back to what it was before the typing.
 */
function useNumberField({value, show, read, store}) {
  const [typing, setTyping] = useState(null);
  const text = typing?.text ?? (value === null ? '' : String(show(value)));

  function type(typed) {
    const before = typing ? typing.before : value;
    const {value: next, error} = read(typed);
    // The same number typed again is the same weight, to the gram.
    const isUnchanged = error || (before !== null && show(next) === show(before));
    store(isUnchanged ? before : next);
    setTyping({text: typed, before, error});
  }

  return {
    text,
    // An empty field is on its way to a number until the member leaves it or ticks.
    error: typing && (typing.text !== '' || typing.isLeft) ? typing.error : undefined,
    type,
    put(next) {
      store(next);
      setTyping(null);
    },
    /** Ends the typing, and says whether the field holds a number. */
    settle() {
      const {error} = read(text);
      setTyping(error ? {text, before: value, error, isLeft: true} : null);
      return !error;
    },
  };
}

export function useSetFields({set, exercise, units, editor}) {
  const weight = useNumberField({
    value: set.weightKg,
    show: kg => inUnits(kg, units),
    read: text => readWeight(text, units),
    store: kg => editor.change(workout => changeWeight(workout, set.id, kg)),
  });
  const reps = useNumberField({
    value: set.reps,
    show: count => count,
    read: readReps,
    store: count => editor.change(workout => changeReps(workout, set.id, count)),
  });
  return {
    weight: {
      ...weight,
      step: direction => weight.put(stepWeight(set.weightKg ?? 0, direction, exercise, units)),
    },
    reps: {
      ...reps,
      step: direction => reps.put(Math.min(MAX_REPS, Math.max(1, set.reps + direction))),
    },
  };
}
