import {Image} from 'react-native';

/** An image whose request carries headers. Android reads them only from a list of sources. */
export const GuardedImage = ({uri, authorization, ...props}) => (
  <Image source={[{uri, headers: {Authorization: authorization}}]} {...props} />
);
