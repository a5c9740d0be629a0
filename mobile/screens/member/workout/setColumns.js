import {StyleSheet} from 'react-native';

/** The columns that a set's row shares with the table's heading. */
export const columns = StyleSheet.create({
  heading: {marginTop: 8},
  number: {width: 44, marginLeft: -10, marginRight: -6, alignItems: 'center'},
  last: {flex: 4, minWidth: 0},
  weight: {flex: 5, minWidth: 0},
  reps: {flex: 4, minWidth: 0},
  tick: {width: 52},
});
