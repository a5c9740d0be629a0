// Makes the stored rest felt. The system delivers the alerts while the app is away, and while it
// is in front JavaScript takes each one over just before it is due, so there is always one buzz.
import {AppState} from 'react-native';
import {REST_WARNING_SEC, upcomingAlerts} from '../../../rules/restTimer.js';
import {announce} from '../device/announce';
import {cancelRestAlert, cancelRestAlerts, scheduleRestAlerts} from '../device/notifications';
import {buzzRestOver, buzzWarning} from '../device/vibration';
import {selectExercises} from '../store/selectors';
import {nextSetName} from '../text/workout';

const TAKE_OVER_MS = 400;
// A timer this late was held up in the background, where the system has already buzzed.
const TOO_LATE_MS = 2000;

const ALERTS = [
  {
    kind: 'warning',
    due: 'warnAt',
    buzz: buzzWarning,
    text: `${REST_WARNING_SEC} seconds of rest left`,
  },
  {kind: 'end', due: 'endsAt', buzz: buzzRestOver, text: 'Rest is over'},
];

/** Follows the store until `stop({keepAlerts})`, which it returns, is called. */
export function watchRest(store) {
  let rest = null;
  let nextUp = null;
  let timers = [];
  let isTakenOver = false;

  const upcoming = () => (rest ? upcomingAlerts(rest, Date.now()) : {});

  function at(time, action) {
    const run = () => Date.now() - time < TOO_LATE_MS && action();
    timers.push(setTimeout(run, time - Date.now()));
  }

  function setTimers() {
    timers.forEach(clearTimeout);
    timers = [];
    const times = AppState.currentState === 'background' ? {} : upcoming();
    for (const {kind, due, buzz, text} of ALERTS.filter(alert => times[alert.due])) {
      at(times[due] - TAKE_OVER_MS, () => {
        isTakenOver = true;
        cancelRestAlert(kind);
      });
      at(times[due], () => {
        isTakenOver = false;
        buzz();
        announce(text);
      });
    }
  }

  function schedule() {
    const times = upcoming();
    isTakenOver = false;
    if (times.endsAt) {
      scheduleRestAlerts({...times, nextUp});
    } else {
      cancelRestAlerts();
    }
    setTimers();
  }

  function follow(state) {
    const current = state.workout?.rest ?? null;
    const name = current && nextSetName(state.workout, selectExercises(state));
    if (current !== rest || name !== nextUp) {
      rest = current;
      nextUp = name;
      schedule();
    }
  }

  follow(store.getState());
  const unsubscribe = store.subscribe(follow);
  // Leaving between taking an alert over and buzzing hands it back to the system.
  const appState = AppState.addEventListener('change', () =>
    isTakenOver ? schedule() : setTimers(),
  );

  return ({keepAlerts}) => {
    unsubscribe();
    appState.remove();
    timers.forEach(clearTimeout);
    if (!keepAlerts) {
      cancelRestAlerts();
    }
  };
}
