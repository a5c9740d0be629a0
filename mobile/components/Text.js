import {Text as NativeText, StyleSheet} from 'react-native';
import {TYPE, useTones} from '../src/theme';

const QUIET_VARIANTS = {detail: 'secondary', caps: 'muted'};

/** `variant` is a key of TYPE, and `tone` a colour of the palette. */
export function Text({variant = 'body', tone, centered, style, ...props}) {
  const color = useTones()[tone ?? QUIET_VARIANTS[variant] ?? 'ink'];
  return (
    <NativeText
      maxFontSizeMultiplier={1.8}
      style={[styles[variant], color, centered && styles.centered, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({...TYPE, centered: {textAlign: 'center'}});
