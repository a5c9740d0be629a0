import {ActivityIndicator} from 'react-native';
import {CONTROL_HEIGHT, RADIUS, TOUCH, themedStyles, useColors} from '../src/theme';
import {Glyph} from './Glyph';
import {Text} from './Text';
import {Touch} from './Touch';

const TONES = {main: 'onAction', outline: 'ink', inset: 'ink', danger: 'danger', link: 'link'};

/** `kind`: main (one to a screen), outline, inset, danger or link. `grow` shares a Row. */
export function Button({title, icon, kind = 'main', grow, busy, disabled, style, ...props}) {
  const styles = useStyles();
  const colors = useColors();
  const tone = TONES[kind];
  return (
    <Touch
      label={title}
      disabled={disabled || busy}
      style={[styles.button, styles[kind], grow && styles.grow, style]}
      {...props}>
      {busy ? (
        <ActivityIndicator aria-label="Working" color={colors[tone]} />
      ) : (
        icon && <Glyph name={icon} size={18} tone={tone} />
      )}
      <Text
        variant={kind === 'main' ? 'control' : 'label'}
        tone={tone}
        centered
        style={styles.title}>
        {title}
      </Text>
    </Touch>
  );
}

const useStyles = themedStyles(colors => ({
  button: {
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: RADIUS.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  main: {minHeight: 52, backgroundColor: colors.action},
  outline: {borderWidth: 1, borderColor: colors.fieldLine},
  danger: {borderWidth: 1, borderColor: colors.fieldLine},
  inset: {backgroundColor: colors.inset, paddingHorizontal: 2},
  link: {minHeight: TOUCH, minWidth: TOUCH, paddingHorizontal: 0, gap: 4, flexShrink: 1},
  grow: {flex: 1},
  title: {flexShrink: 1},
}));
