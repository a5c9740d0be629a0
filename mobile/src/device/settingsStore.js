import {createAsyncStorage} from '@react-native-async-storage/async-storage';

// A named store is IndexedDB in a browser, so it takes none of the durable store's small quota.
export const settingsStore = createAsyncStorage('settings');
