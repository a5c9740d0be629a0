import {View} from 'react-native';
import {GUTTER, RADIUS, themedStyles} from '../src/theme';
import {Touch} from './Touch';

/** `marked` draws the blue edge of something unread. With `onPress` the whole card is a button. */
export function Card({marked, style, ...props}) {
  const styles = useStyles();
  const Frame = props.onPress ? Touch : View;
  return <Frame style={[styles.card, marked && styles.marked, style]} {...props} />;
}

const useStyles = themedStyles(colors => ({
  card: {
    gap: 8,
    padding: GUTTER,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  marked: {borderLeftWidth: 3, borderLeftColor: colors.link},
}));
