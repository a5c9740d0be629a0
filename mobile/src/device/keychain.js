import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import {disableGate} from './biometrics';
import {settingsStore} from './settingsStore';

const service = 'app.gymtraining.sign-in';
const FIRST_RUN_MARKER = 'keychain.claimed';

// iOS keeps keychain items after an uninstall, but not the marker.
async function wipeLeftovers() {
  if (!(await settingsStore.getItem(FIRST_RUN_MARKER))) {
    await Promise.all([clearSignIn(), disableGate()]);
    await settingsStore.setItem(FIRST_RUN_MARKER, 'yes');
  }
}

/** The saved sign-in, or null when there is none or the keystore can no longer read it. */
export async function loadSignIn() {
  try {
    await wipeLeftovers();
    const item = await getGenericPassword({service});
    return item ? JSON.parse(item.password) : null;
  } catch {
    return null;
  }
}

export async function saveSignIn(signIn) {
  await wipeLeftovers();
  // No access control: Android would prompt at every token refresh. biometrics.js guards the app.
  await setGenericPassword('sign-in', JSON.stringify(signIn), {
    service,
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
}

export async function clearSignIn() {
  await resetGenericPassword({service});
}
