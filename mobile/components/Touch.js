import {Pressable, StyleSheet} from 'react-native';
import {reportingErrors} from './toast';

/** What every control is built on: it dims when pressed, and an action that fails says why. */
export function Touch({label, role = 'button', onPress, disabled, style, ...props}) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={() => reportingErrors(onPress)}
      style={({pressed}) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({pressed: {opacity: 0.6}, disabled: {opacity: 0.4}});
