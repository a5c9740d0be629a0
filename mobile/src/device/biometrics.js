import {
  ACCESSIBLE,
  ACCESS_CONTROL,
  BIOMETRY_TYPE,
  ERROR_CODE,
  getGenericPassword,
  getSupportedBiometryType,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

// The gate is a keychain item that holds no secret: being able to read it is the proof.
const gate = {
  service: 'app.gymtraining.gate',
  accessControl: ACCESS_CONTROL.BIOMETRY_CURRENT_SET,
};

const NAMES = {
  [BIOMETRY_TYPE.FACE_ID]: 'Face ID',
  [BIOMETRY_TYPE.TOUCH_ID]: 'Touch ID',
  [BIOMETRY_TYPE.OPTIC_ID]: 'Optic ID',
  [BIOMETRY_TYPE.FINGERPRINT]: 'Fingerprint',
  [BIOMETRY_TYPE.FACE]: 'Face unlock',
  [BIOMETRY_TYPE.IRIS]: 'Iris unlock',
};

const OUTCOMES = {
  [ERROR_CODE.AUTH_CANCELED]: 'cancelled',
  [ERROR_CODE.AUTH_INTERACTION_NOT_ALLOWED]: 'cancelled',
  [ERROR_CODE.BIOMETRIC_TIMEOUT]: 'cancelled',
  [ERROR_CODE.BIOMETRIC_TEMPORARILY_UNAVAILABLE]: 'cancelled',
  [ERROR_CODE.AUTH_INVALIDATED]: 'unavailable',
  [ERROR_CODE.BIOMETRIC_LOCKOUT]: 'unavailable',
  [ERROR_CODE.BIOMETRIC_LOCKOUT_PERMANENT]: 'unavailable',
  [ERROR_CODE.BIOMETRIC_NOT_ENROLLED]: 'unavailable',
  [ERROR_CODE.BIOMETRIC_UNAVAILABLE]: 'unavailable',
  [ERROR_CODE.PASSCODE_NOT_SET]: 'unavailable',
};

/** What this phone calls its enrolled biometric, or null when it has none. */
export async function biometryName() {
  return NAMES[await getSupportedBiometryType().catch(() => null)] ?? null;
}

/** False when the phone has no biometric, or the person dismisses Android's prompt. */
export async function enableGate() {
  // Without an enrolled biometric Android would store the item unprotected.
  if (!(await biometryName())) {
    return false;
  }
  return setGenericPassword('gate', 'open', {
    ...gate,
    accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
    authenticationPrompt: {title: 'Turn on biometric unlock'},
  }).then(Boolean, () => false);
}

export async function disableGate() {
  await resetGenericPassword({service: gate.service});
}

/** Resolves to 'passed', 'failed', 'cancelled' or 'unavailable'. */
export async function promptGate() {
  if (!(await biometryName())) {
    return 'unavailable';
  }
  return getGenericPassword({...gate, authenticationPrompt: {title: 'Unlock Gym Training'}}).then(
    item => (item ? 'passed' : 'unavailable'),
    error => OUTCOMES[error.code] ?? 'failed',
  );
}
