import {useEffect, useState} from 'react';
import {Banner, Button, Row} from '../../../components';
import {
  openAlarmSettings,
  openNotificationSettings,
  requestNotifications,
} from '../../../src/device/notifications';
import {changeSettings, useSettings} from '../../../src/store/settings';

const ADVICE = {
  notifications: {
    text: 'Notifications are off, so the rest timer can only vibrate while this app is open. The screen stays on for that.',
    open: openNotificationSettings,
  },
  exactAlarms: {
    text: 'Without "Alarms & reminders", rest alerts can come late while the phone is locked.',
    open: openAlarmSettings,
  },
};

/** Asks for notifications at the first workout, and explains once what a refusal costs. */
export function AlertAdvice() {
  const isExplained = useSettings(settings => settings.alertsExplained);
  const [missing, setMissing] = useState();

  useEffect(() => {
    if (!isExplained) {
      requestNotifications().then(granted =>
        setMissing(Object.keys(ADVICE).find(name => !granted[name])),
      );
    }
  }, [isExplained]);

  if (isExplained || !missing) {
    return null;
  }
  const dismiss = () => changeSettings({alertsExplained: true});
  return (
    <Banner tone="warning" icon="bell-off-outline" text={ADVICE[missing].text}>
      <Row gap={20}>
        <Button
          kind="link"
          title="Open settings"
          onPress={() => ADVICE[missing].open().then(dismiss)}
        />
        <Button kind="link" title="Not now" onPress={dismiss} />
      </Row>
    </Banner>
  );
}
