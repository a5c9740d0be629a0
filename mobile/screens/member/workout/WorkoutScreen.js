import {setCounts} from '../../../../rules/workout/blocks.js';
import {Button, Meter, Screen} from '../../../components';
import {useKeepAwake} from '../../../src/device/keepAwake';
import {useAccount, useAccountState} from '../../../src/store/AccountContext';
import {shortTitle} from '../../../src/text/training';
import {AlertAdvice} from './AlertAdvice';
import {RestDock} from './RestDock';
import {WorkoutEditor} from './WorkoutEditor';
import {TitleWithTime} from './clocks';
import {confirmSaving, discardWorkout} from './logging';

export function WorkoutScreen({navigation}) {
  useKeepAwake();
  const {store, training} = useAccount();
  const editor = training.workout;
  const workout = useAccountState(state => state.workout);
  if (!workout) {
    return <Screen title="Workout" />;
  }
  const {done, open} = setCounts(workout);

  async function discard() {
    if (await discardWorkout(editor)) {
      navigation.goBack();
    }
  }

  async function finish() {
    if (done === 0) {
      return discard();
    }
    // A second tap finds the workout already finished.
    const session = (await confirmSaving(store, workout, 'Finish')) && editor.finish();
    return session && navigation.replace('Summary', {session});
  }

  return (
    <Screen
      scroll={false}
      title={<TitleWithTime title={shortTitle(workout)} startedAt={workout.startedAt} />}
      backIcon="chevron-down"
      backLabel="Put workout aside"
      right={<Button kind="link" title="Finish" onPress={finish} />}
      footer={
        done > 0 &&
        open === 0 &&
        !workout.rest && <Button title="Finish workout" onPress={finish} />
      }
      dock={workout.rest && <RestDock workout={workout} editor={editor} />}>
      <Meter share={done / (done + open || 1)} tone="link" height={4} />
      <WorkoutEditor workout={workout} editor={editor} header={<AlertAdvice />}>
        <Button kind="danger" title="Discard workout" onPress={discard} />
      </WorkoutEditor>
    </Screen>
  );
}
