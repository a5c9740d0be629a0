import {View} from 'react-native';
import {themedStyles} from '../src/theme';
import {Text} from './Text';

/** A count on the corner of an icon. The control's label says it too. */
export function Badge({count}) {
  const styles = useStyles();
  return (
    count > 0 && (
      <View aria-hidden style={styles.badge}>
        <Text variant="tab" tone="onAction" maxFontSizeMultiplier={1}>
          {count}
        </Text>
      </View>
    )
  );
}

const useStyles = themedStyles(colors => ({
  badge: {
    position: 'absolute',
    top: -7,
    left: 16,
    minWidth: 18,
    height: 18,
    paddingHorizontal: 4,
    borderRadius: 9,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.danger,
  },
}));
