import {Text as NativeText} from 'react-native';
import {TYPE, themedStyles, useColors} from '../src/theme';

const QUIET_VARIANTS = {detail: 'secondary', caps: 'muted'};

/** `variant` is a key of TYPE, and `tone` a colour of the palette. */
export function Text({variant = 'body', tone, centered, style, ...props}) {
  const styles = useStyles();
  const color = useColors()[tone ?? QUIET_VARIANTS[variant] ?? 'ink'];
  return (
    <NativeText
      maxFontSizeMultiplier={1.8}
      style={[styles[variant], {color}, centered && styles.centered, style]}
      {...props}
    />
  );
}

const useStyles = themedStyles(() => ({...TYPE, centered: {textAlign: 'center'}}));
