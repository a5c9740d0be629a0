import {View} from 'react-native';
import {themedStyles} from '../src/theme';
import {Button} from './Button';
import {Glyph} from './Glyph';
import {Column} from './Layout';
import {Text} from './Text';

/** `action` is the props of its one button. */
export function EmptyState({icon, title, text, action}) {
  const styles = useStyles();
  return (
    <Column style={styles.state}>
      <View style={styles.circle}>
        <Glyph name={icon} size={34} tone="link" />
      </View>
      <Text variant="section" centered>
        {title}
      </Text>
      <Text tone="secondary" centered>
        {text}
      </Text>
      {action && <Button style={styles.action} {...action} />}
    </Column>
  );
}

const useStyles = themedStyles(colors => ({
  state: {alignItems: 'center', paddingVertical: 28, paddingHorizontal: 16},
  circle: {
    width: 72,
    height: 72,
    marginBottom: 8,
    borderRadius: 36,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.linkTint,
  },
  action: {marginTop: 12, paddingHorizontal: 24},
}));
