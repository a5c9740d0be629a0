import {useEffect} from 'react';
import {announceAlert} from '../src/device/announce';
import {Text} from './Text';
import {useCover} from './cover';

/** A text that screen readers speak as soon as it shows. */
export function AlertText({children, ...props}) {
  useEffect(() => {
    if (!useCover.getState().cover) {
      announceAlert(children);
    }
  }, [children]);
  return (
    <Text role="alert" {...props}>
      {children}
    </Text>
  );
}
