import 'react-native-get-random-values';
import {StyleSheet} from 'react-native';

// react-native-skeleton-placeholder still spreads this, and React Native has dropped it.
StyleSheet.absoluteFillObject ??= StyleSheet.absoluteFill;
