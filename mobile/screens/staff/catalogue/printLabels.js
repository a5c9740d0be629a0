import {Linking} from 'react-native';
import {backendUrl} from '../../../src/device/backendUrl';

/** Opens one machine's label, or all of them, in the browser, which does the printing. */
export async function printLabels(api, machineId) {
  const {path} = await api.gym.labels(machineId);
  await Linking.openURL(`${backendUrl}${path}`);
}
