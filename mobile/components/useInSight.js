import {useIsFocused} from '@react-navigation/native';
import {useCover} from './cover';
import {useInForeground} from '../src/device/useInForeground';

/** Whether the person can see this screen: it is on top, in an open and unlocked app. */
export function useInSight() {
  const isFocused = useIsFocused();
  const isInForeground = useInForeground();
  const isCovered = useCover(state => state.cover !== null);
  return isFocused && isInForeground && !isCovered;
}
