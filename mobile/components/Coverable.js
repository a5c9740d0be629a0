import {StyleSheet, View} from 'react-native';
import {useCover} from './cover';

/** Keeps its children and their state, but out of sight, reach and hearing while a cover is up. */
export function Coverable({children}) {
  const cover = useCover(state => state.cover);
  return (
    <View style={styles.fill}>
      <View
        collapsable={false}
        aria-hidden={Boolean(cover)}
        style={[styles.fill, cover && styles.covered]}>
        {children}
      </View>
      {cover && <View style={StyleSheet.absoluteFill}>{cover}</View>}
    </View>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}, covered: {opacity: 0, pointerEvents: 'none'}});
