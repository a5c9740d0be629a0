import {BOTH, boot, phone} from './boot';

const SIGN_IN = {accessToken: 'access', refreshToken: 'refresh'};

const app = () => ({
  ...require('../../src/device/keychain'),
  ...require('../../src/device/biometrics'),
});

describe.each(BOTH)('on %s', os => {
  beforeEach(() => boot(os));

  test('a sign-in survives a kill, stays on this device and needs no prompt', async () => {
    await app().saveSignIn(SIGN_IN);
    phone.kill();
    expect(await app().loadSignIn()).toEqual(SIGN_IN);
    expect([...phone.keychain.values()][0].accessible).toMatch(/ThisDeviceOnly$/);
    expect(phone.biometricPrompts).toBe(0);

    await app().clearSignIn();
    expect(await app().loadSignIn()).toBeNull();
  });

  test('a new install finds nothing of the old one', async () => {
    await app().saveSignIn(SIGN_IN);
    await app().enableGate();
    phone.uninstall();
    expect(await app().loadSignIn()).toBeNull();
    expect(phone.keychain.size).toBe(0);
  });

  test('an unreadable item means signing in again', async () => {
    await app().saveSignIn(SIGN_IN);
    phone.keychain.forEach(item => (item.password = '{"access'));
    expect(await app().loadSignIn()).toBeNull();
  });

  test.each([
    ['pass', 'passed'],
    ['fail', 'failed'],
    ['cancel', 'cancelled'],
    ['lockout', 'unavailable'],
  ])('a prompt that ends in %s is %s', async (outcome, expected) => {
    expect(await app().enableGate()).toBe(true);
    phone.biometricOutcomes = [outcome];
    expect(await app().promptGate()).toBe(expected);
  });

  test.each([null, 'Fingerprint'])('a biometric changed to %s opens nothing', async biometry => {
    await app().enableGate();
    phone.changeBiometry(biometry);
    expect(await app().promptGate()).toBe('unavailable');
  });

  test('a gate that was switched off opens nothing', async () => {
    await app().enableGate();
    await app().disableGate();
    expect(await app().promptGate()).toBe('unavailable');
  });

  test('without a biometric the gate cannot be enabled', async () => {
    expect(await app().biometryName()).toBe('Face ID');
    phone.changeBiometry(null);
    expect(await app().biometryName()).toBeNull();
    expect(await app().enableGate()).toBe(false);
    expect(phone.keychain.size).toBe(0);
  });
});

test("dismissing Android's prompt leaves the gate off", async () => {
  boot('android', {biometricOutcomes: ['cancel']});
  expect(await app().enableGate()).toBe(false);
});
