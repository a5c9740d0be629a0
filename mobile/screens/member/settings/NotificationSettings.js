import {List, ListRow, Section, SwitchRow} from '../../../components';
import {
  alertPermissions,
  openAlarmSettings,
  openNotificationSettings,
  requestNotifications,
} from '../../../src/device/notifications';
import {changeSettings, useSettings} from '../../../src/store/settings';
import {usePhoneSetting} from './usePhoneSetting';

function RestAlerts() {
  const [permissions, setPermissions] = usePhoneSetting(alertPermissions);

  // The system asks only once; after that the answer is changed in its settings.
  async function allow() {
    const answered = await requestNotifications();
    setPermissions(answered);
    if (!answered.notifications) {
      await openNotificationSettings();
    }
  }

  if (permissions?.notifications === false) {
    const detail = 'Allow notifications to feel the end of a rest with the screen off.';
    return <ListRow tone="warning" title="Rest alerts are off" detail={detail} onPress={allow} />;
  }
  if (permissions?.exactAlarms === false) {
    const detail = 'Allow alarms and reminders, so that they come on the second.';
    return (
      <ListRow
        tone="warning"
        title="Rest alerts may be late"
        detail={detail}
        onPress={openAlarmSettings}
      />
    );
  }
  return <ListRow title="Rest alerts" detail={permissions && 'At 10 seconds left and at zero'} />;
}

export function NotificationSettings() {
  const notices = useSettings(settings => settings.notices);
  return (
    <Section title="Notifications">
      <List>
        <SwitchRow
          title="Notices"
          detail="News from your gym while the app is open"
          value={notices}
          onChange={isOn => changeSettings({notices: isOn})}
        />
        <RestAlerts />
      </List>
    </Section>
  );
}
