import {phone} from './phone';

// The values of notifee's AuthorizationStatus and of its exact AlarmTypes.
const AUTHORIZATION = {ask: -1, denied: 0, granted: 1};
const EXACT_TYPES = [2, 3, 4];

const without = (notifications, ids) => notifications.filter(({id}) => !ids.includes(id));

const settings = () => ({
  authorizationStatus: AUTHORIZATION[phone.permissions.notifications],
  android: {alarm: phone.exactAlarms ? 1 : 0},
  ios: {},
});

export const NotifeeApiModule = {
  ANDROID_API_LEVEL: 36,
  addListener() {},
  removeListeners() {},

  getNotificationSettings: async () => settings(),

  async requestPermission() {
    phone.ask('notifications');
    return settings();
  },

  async createChannels(channels) {
    // A channel keeps the settings that it was first made with.
    channels
      .filter(({id}) => !phone.channels.has(id))
      .forEach(channel => phone.channels.set(channel.id, channel));
  },

  async createTriggerNotification(notification, {timestamp, alarmManager}) {
    const exact = phone.os === 'ios' || EXACT_TYPES.includes(alarmManager?.type);
    if (phone.os === 'android' && exact && !phone.exactAlarms) {
      return;
    }
    const alert = {...notification, at: timestamp, exact};
    phone.alerts = [...without(phone.alerts, [alert.id]), alert].sort((a, b) => a.at - b.at);
  },

  async displayNotification(notification) {
    phone.displayed = [...without(phone.displayed, [notification.id]), notification];
  },

  async cancelAllNotificationsWithIds(ids) {
    phone.alerts = without(phone.alerts, ids);
    phone.displayed = without(phone.displayed, ids);
  },

  openAlarmPermissionSettings: async () => phone.openedSettings.push('alarms'),
  openNotificationSettings: async () => phone.openedSettings.push('notifications'),
};
