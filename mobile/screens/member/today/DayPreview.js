import {prefillItem, suggestedWeight} from '../../../../rules/prefill.js';
import {inUnits} from '../../../../rules/units.js';
import {FaultPill, List, ListRow, Pill, showInstructions} from '../../../components';
import {useAccountState} from '../../../src/store/AccountContext';
import {
  selectExercises,
  selectMachines,
  selectPerformances,
  selectUnits,
} from '../../../src/store/selectors';
import {dotted, machineText, targetText} from '../../../src/text/training';

/** A day's exercises, each with the weight that the workout will start from. */
export function DayPreview({day}) {
  const exercises = useAccountState(selectExercises);
  const machines = useAccountState(selectMachines);
  const history = useAccountState(selectPerformances);
  const units = useAccountState(selectUnits);

  function rowOf(item) {
    const exercise = exercises.get(item.exerciseId);
    const prefill = prefillItem(item, exercise, history);
    const weights = prefill.sets.map(set => set.weightKg).filter(kg => kg !== null);
    const targetWeightKg = weights.length > 0 ? Math.max(...weights) : null;
    const suggestion = suggestedWeight(prefill, exercise, units);
    const arrow = exercise.equipment === 'assisted' ? 'arrow-down' : 'arrow-up';
    return (
      <ListRow
        key={item.id}
        title={exercise.name}
        detail={dotted(
          targetText({...item, targetWeightKg}, units),
          machineText(exercise, machines),
        )}
        right={
          suggestion !== null && <Pill icon={arrow} text={`Try ${inUnits(suggestion, units)}`} />
        }
        onPress={() => showInstructions(exercise)}>
        <FaultPill exercise={exercise} />
      </ListRow>
    );
  }

  return <List>{day.items.map(rowOf)}</List>;
}
