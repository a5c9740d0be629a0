import {View} from 'react-native';
import {useColors} from '../src/theme';

/** A bar filled to `share` (0 to 1). It repeats what a text nearby says. */
export function Meter({share, tone = 'action', height = 8}) {
  const colors = useColors();
  const bar = {height, borderRadius: height / 2};
  return (
    <View aria-hidden style={[bar, {backgroundColor: colors.inset}]}>
      <View style={[bar, {width: `${share * 100}%`, backgroundColor: colors[tone]}]} />
    </View>
  );
}
