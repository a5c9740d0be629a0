import {StyleSheet, View} from 'react-native';

export const Row = ({gap = 8, wrap, style, ...props}) => (
  <View style={[styles.row, gaps[gap], wrap && styles.wrap, style]} {...props} />
);

export const Column = ({gap = 8, style, ...props}) => (
  <View style={[gaps[gap], style]} {...props} />
);

/** Takes the room that is left in a Row. */
export const Fill = ({gap = 2, style, ...props}) => (
  <View style={[styles.fill, gaps[gap], style]} {...props} />
);

// Any gap up to 24. A browser reuses a style from a sheet, and works an inline one out each time.
const gaps = StyleSheet.create({
  ...Array.from({length: 25}, (_, gap) => ({columnGap: gap, rowGap: gap})),
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  wrap: {flexWrap: 'wrap'},
  fill: {flex: 1, minWidth: 0},
});
