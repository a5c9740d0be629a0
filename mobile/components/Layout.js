import {StyleSheet, View} from 'react-native';

export const Row = ({gap = 8, wrap, style, ...props}) => (
  <View
    style={[styles.row, {columnGap: gap, rowGap: gap}, wrap && styles.wrap, style]}
    {...props}
  />
);

export const Column = ({gap = 8, style, ...props}) => <View style={[{gap}, style]} {...props} />;

/** Takes the room that is left in a Row. */
export const Fill = ({gap = 2, style, ...props}) => (
  <View style={[styles.fill, {gap}, style]} {...props} />
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  wrap: {flexWrap: 'wrap'},
  fill: {flex: 1, minWidth: 0},
});
