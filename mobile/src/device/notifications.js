import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidVisibility,
  AuthorizationStatus,
  TriggerType,
} from '@notifee/react-native';
import {Linking, Platform} from 'react-native';
import {REST_OVER_PAIRS, WARNING_BUZZ_MS} from './vibration';

// Each id names both a notification and its Android channel. Android never changes a channel
// once made, so different settings need a new id.
const IDS = {countdown: 'rest-countdown', warning: 'rest-warning', end: 'rest-end'};
const CHANNELS = [
  {id: IDS.countdown, name: 'Rest countdown', vibration: false, badge: false},
  {
    id: IDS.warning,
    name: 'Rest almost over',
    importance: AndroidImportance.HIGH,
    vibrationPattern: [1, WARNING_BUZZ_MS],
  },
  {
    id: IDS.end,
    name: 'Rest over',
    importance: AndroidImportance.HIGH,
    vibrationPattern: REST_OVER_PAIRS,
  },
];

// notifee throws unless a trigger still lies ahead when it looks at the clock.
const MIN_LEAD_MS = 50;
// Android 16 may mute an alert while the previous one still shows.
const WARNING_SHOWS_MS = 7000;
const END_SHOWS_MS = 5 * 60 * 1000;

// A tap only opens the app, but notifee wants a handler.
notifee.onBackgroundEvent(async () => {});

let lastCall = Promise.resolve();

/** Keeps calls in order, so a cancel beats an earlier schedule. A lost alert never stops a set. */
function inTurn(call) {
  lastCall = lastCall.then(call).catch(error => console.warn('Rest alert failed:', error));
  return lastCall;
}

function notification(id, title, nextUp, android) {
  return {
    id,
    title,
    ...(nextUp && {body: nextUp}),
    android: {
      channelId: id,
      smallIcon: 'ic_notification',
      color: '#6200ee',
      visibility: AndroidVisibility.PUBLIC,
      pressAction: {id: 'default'},
      ...android,
    },
    ios: {
      // iOS vibrates only with a sound. In the foreground JavaScript buzzes in its place.
      sound: 'default',
      interruptionLevel: 'timeSensitive',
      foregroundPresentationOptions: {
        alert: false,
        badge: false,
        banner: false,
        list: false,
        sound: false,
      },
    },
  };
}

const liesAhead = timestamp => timestamp > Date.now() + MIN_LEAD_MS;

async function alertAt(timestamp, alert, exactAlarms) {
  if (liesAhead(timestamp)) {
    // Asked for an exact alarm without the permission, notifee silently schedules nothing.
    const type = exactAlarms ? AlarmType.SET_ALARM_CLOCK : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
    await notifee.createTriggerNotification(alert, {
      type: TriggerType.TIMESTAMP,
      timestamp,
      alarmManager: {type},
    });
  }
}

async function showCountdown(endsAt, nextUp) {
  if (Platform.OS === 'android' && liesAhead(endsAt)) {
    await notifee.displayNotification(
      notification(IDS.countdown, 'Resting', nextUp, {
        ongoing: true,
        autoCancel: false,
        timestamp: endsAt,
        showChronometer: true,
        chronometerDirection: 'down',
        timeoutAfter: endsAt - Date.now(),
      }),
    );
  }
}

const clearAlerts = () => notifee.cancelAllNotifications(Object.values(IDS));

/** Replaces any earlier alerts. Times are in ms; `warnAt` may be null or past. */
export function scheduleRestAlerts({warnAt, endsAt, nextUp}) {
  return inTurn(async () => {
    await clearAlerts();
    const {notifications, exactAlarms} = await alertPermissions();
    if (!notifications) {
      return;
    }
    await notifee.createChannels(CHANNELS);
    const end = notification(IDS.end, 'Rest is over', nextUp, {timeoutAfter: END_SHOWS_MS});
    const warning = notification(IDS.warning, '10 seconds left', nextUp, {
      timeoutAfter: WARNING_SHOWS_MS,
    });
    await alertAt(endsAt, end, exactAlarms);
    await alertAt(warnAt, warning, exactAlarms);
    await showCountdown(endsAt, nextUp);
  });
}

export function cancelRestAlerts() {
  return inTurn(clearAlerts);
}

/**
 * Call shortly before the 'warning' or 'end' alert is due, when JavaScript will buzz in its place.
 * Only Android needs it. iOS keeps the alert silent in the foreground, and the trigger has to stay
 * because an iPhone that is being locked can report the app as active.
 */
export function cancelRestAlert(kind) {
  return inTurn(async () => {
    if (Platform.OS === 'android') {
      await notifee.cancelNotification(IDS[kind]);
    }
  });
}

export async function alertPermissions() {
  const {authorizationStatus, android} = await notifee.getNotificationSettings();
  return {
    notifications: authorizationStatus >= AuthorizationStatus.AUTHORIZED,
    exactAlarms: android.alarm !== AndroidNotificationSetting.DISABLED,
  };
}

/** Shows the system's question if it is still open, and resolves to the permissions after it. */
export async function requestNotifications() {
  await notifee.requestPermission({badge: false}).catch(() => {});
  return alertPermissions();
}

export function openAlarmSettings() {
  return notifee.openAlarmPermissionSettings();
}

export function openNotificationSettings() {
  return Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings();
}
