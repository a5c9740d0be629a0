import {useAccountState} from '../store/AccountContext';
import {selectFaults} from '../store/faults';
import {selectExercises, selectMachines, selectUnits} from '../store/selectors';

/** What it takes to put a plan into words, or to find an alternative. */
export const useCatalogue = () => ({
  exercises: useAccountState(selectExercises),
  machines: useAccountState(selectMachines),
  faults: useAccountState(selectFaults),
  units: useAccountState(selectUnits),
});
