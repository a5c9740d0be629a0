import {StyleSheet, View} from 'react-native';
import {TOUCH} from '../src/theme';
import {Badge} from './Badge';
import {Glyph} from './Glyph';
import {Touch} from './Touch';

export const IconButton = ({icon, tone, badge, style, ...props}) => (
  <Touch style={[styles.button, style]} {...props}>
    <View>
      <Glyph name={icon} size={26} tone={tone} />
      <Badge count={badge} />
    </View>
  </Touch>
);

const styles = StyleSheet.create({
  button: {width: TOUCH, height: TOUCH, alignItems: 'center', justifyContent: 'center'},
});
