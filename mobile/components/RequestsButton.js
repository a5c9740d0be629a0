import {useNavigation} from '@react-navigation/native';
import {useAccountState} from '../src/store/AccountContext';
import {selectUnreadCount} from '../src/store/threads';
import {IconButton} from './IconButton';

/** For the right of a tab's top bar. */
export function RequestsButton() {
  const navigation = useNavigation();
  const unread = useAccountState(selectUnreadCount);
  return (
    <IconButton
      icon="message-text-outline"
      label={unread > 0 ? `My requests, ${unread} unread` : 'My requests'}
      badge={unread}
      onPress={() => navigation.navigate('MyRequests')}
    />
  );
}
