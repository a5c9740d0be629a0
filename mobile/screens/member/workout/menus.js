import {formatClock} from '../../../../rules/restTimer.js';
import {changeRest, moveBlock, skipBlock} from '../../../../rules/workout/exercises.js';
import {addWarmup, markWarmup, removeSet} from '../../../../rules/workout/sets.js';
import {showMenu} from '../../../components';
import {capitalised} from '../../../src/text/training';

const REST_CHOICES_SEC = [30, 60, 90, 120, 180, 240, 300];

export function showSetMenu(set, name, editor) {
  showMenu(capitalised(name), [
    {
      icon: 'fire',
      title: set.warmup ? 'Count as a work set' : 'Mark as warm-up',
      detail: 'Warm-ups count for neither records nor the muscle map',
      onPress: () => editor.change(workout => markWarmup(workout, set.id, !set.warmup)),
    },
    {
      icon: 'delete-outline',
      title: 'Remove set',
      danger: true,
      onPress: () => editor.change(workout => removeSet(workout, set.id)),
    },
  ]);
}

function showRestMenu(block, editor) {
  const options = REST_CHOICES_SEC.map(seconds => ({
    title: formatClock(seconds),
    chosen: seconds === block.restSec,
    onPress: () => editor.change(workout => changeRest(workout, block.id, seconds)),
  }));
  showMenu('Rest, for this workout', options);
}

/** `running` holds what only a running workout offers: `onNote` and `onAsk`. */
export function showExerciseMenu({block, exercise, editor, place, running}) {
  const doing =
    (rule, ...args) =>
    () =>
      editor.change((workout, {newId}) => rule(workout, block.id, ...args, newId));
  showMenu(exercise.name, [
    {icon: 'fire', title: 'Add a warm-up set', onPress: doing(addWarmup)},
    running && {icon: 'pin-outline', title: 'My note on this exercise', onPress: running.onNote},
    running && {
      icon: 'timer-outline',
      title: 'Change rest',
      onPress: () => showRestMenu(block, editor),
    },
    !place.isFirst && {icon: 'arrow-up', title: 'Move up', onPress: doing(moveBlock, -1)},
    !place.isLast && {icon: 'arrow-down', title: 'Move down', onPress: doing(moveBlock, 1)},
    running && {icon: 'debug-step-over', title: 'Skip exercise', onPress: doing(skipBlock)},
    running && {icon: 'message-text-outline', title: 'Ask for a change', onPress: running.onAsk},
  ]);
}
