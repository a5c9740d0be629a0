import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {sessionTotals} from '../../../../rules/history.js';
import {inUnits} from '../../../../rules/units.js';
import {ListRow, SendPill} from '../../../components';
import {useAccountState} from '../../../src/store/AccountContext';
import {selectExercises, selectQueuedSession, selectUnits} from '../../../src/store/selectors';
import {dayText} from '../../../src/text/dates';
import {counted, dotted, sessionTitle, withThousands} from '../../../src/text/training';

export const SessionRow = memo(function SessionRow({session}) {
  const navigation = useNavigation();
  const units = useAccountState(selectUnits);
  const queued = useAccountState(state => selectQueuedSession(state, session.clientId));
  const {minutes, sets, volumeKg} = sessionTotals(session, useAccountState(selectExercises));
  const volume = volumeKg > 0 && `${withThousands(inUnits(volumeKg, units))} ${units}`;
  return (
    <ListRow
      title={sessionTitle(session)}
      detail={dotted(dayText(session.startedAt), `${minutes} min`, counted(sets, 'set'), volume)}
      onPress={() => navigation.navigate('Session', {session})}>
      <SendPill item={queued} />
    </ListRow>
  );
});
