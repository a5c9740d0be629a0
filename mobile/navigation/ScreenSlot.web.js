import {useIsFocused} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {CrashGuard} from '../components/CrashGuard';

/** A browser would go on laying out a covered screen, and let the Tab key wander into it. */
export const ScreenSlot = ({children}) => (
  <View style={[styles.slot, !useIsFocused() && styles.covered]}>
    <CrashGuard>{children}</CrashGuard>
  </View>
);

const styles = StyleSheet.create({slot: {flex: 1}, covered: {contentVisibility: 'hidden'}});
