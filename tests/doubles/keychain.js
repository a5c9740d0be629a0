import {phone} from './phone';

const CODES = {fail: 'E_AUTH_ERROR', cancel: 'E_AUTH_CANCELED', lockout: 'E_BIOMETRIC_LOCKOUT'};

const refusal = code => Object.assign(new Error(code), {code});

function prompt() {
  phone.biometricPrompts += 1;
  const outcome = phone.biometricOutcomes.shift() ?? 'pass';
  if (outcome !== 'pass') {
    throw refusal(CODES[outcome]);
  }
}

export const KeychainManager = {
  getSupportedBiometryType: async () => phone.biometry,

  async setGenericPasswordForOptions({service, accessControl, accessible}, username, password) {
    // Without an enrolled biometric the protection is dropped, and nothing says so.
    const guarded = Boolean(accessControl && phone.biometry);
    if (guarded && phone.os === 'android') {
      prompt();
    }
    phone.keychain.set(service, {username, password, accessible, guarded});
    return {service, storage: 'keychain'};
  },

  async getGenericPasswordForOptions({service}) {
    const item = phone.keychain.get(service);
    if (item?.voided && phone.os === 'android') {
      throw refusal('E_AUTH_INVALIDATED');
    }
    if (!item || item.voided) {
      return false;
    }
    if (item.guarded) {
      prompt();
    }
    return {service, username: item.username, password: item.password, storage: 'keychain'};
  },

  async resetGenericPasswordForOptions({service}) {
    phone.keychain.delete(service);
    return true;
  },
};
