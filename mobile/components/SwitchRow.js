import {Switch} from 'react-native';
import {useColors} from '../src/theme';
import {ListRow} from './List';
import {reportingErrors} from './toast';

export function SwitchRow({title, detail, value, onChange, disabled}) {
  const colors = useColors();
  const toggle = (
    <Switch
      // A phone's Switch ignores aria-label.
      accessibilityLabel={title}
      value={value}
      disabled={disabled}
      onValueChange={isOn => reportingErrors(() => onChange(isOn))}
      trackColor={{false: colors.fieldLine, true: colors.action}}
      thumbColor={colors.onAvatar}
      activeThumbColor={colors.onAvatar}
    />
  );
  return <ListRow title={title} detail={detail} right={toggle} />;
}
