import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {AppState} from 'react-native';

/** What `read()` resolves to, read again on return from another screen or the system settings. */
export function usePhoneSetting(read) {
  const [value, setValue] = useState();
  useFocusEffect(
    useCallback(() => {
      const refresh = () => read().then(setValue);
      refresh();
      const subscription = AppState.addEventListener(
        'change',
        state => state === 'active' && refresh(),
      );
      return () => subscription.remove();
    }, [read]),
  );
  return [value, setValue];
}
