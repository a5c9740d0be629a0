import {blockingFaultOf} from '../../rules/faults.js';
import {useAccountState} from '../src/store/AccountContext';
import {selectFaults} from '../src/store/faults';
import {Row} from './Layout';
import {Pill} from './Pill';

/** Marks an exercise whose machine is out of use. */
export function FaultPill({exercise}) {
  const fault = useAccountState(state => blockingFaultOf(selectFaults(state), exercise.machineId));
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
