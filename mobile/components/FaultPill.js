import {blockingFaultOf} from '../../rules/faults.js';
import {useAccountState} from '../src/store/AccountContext';
import {Row} from './Layout';
import {Pill} from './Pill';

/** Marks an exercise whose machine is out of use. */
export function FaultPill({exercise}) {
  const fault = useAccountState(state => blockingFaultOf(state.faults, exercise.machineId));
  return (
    fault && (
      <Row>
        <Pill
          tone="warning"
          text={fault.category === 'other' ? 'Out of use' : `Reported ${fault.category}`}
        />
      </Row>
    )
  );
}
