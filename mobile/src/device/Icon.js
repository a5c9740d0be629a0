import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';

/** Decoration only: the control around an icon carries the label. */
export function Icon(props) {
  return <MaterialDesignIcons aria-hidden accessible={false} {...props} />;
}
