import {phone} from '../doubles/phone';
import {press, see, shows, withBackend} from '../support/app';
import {openWithLock, returnAfter} from '../support/floor';

const backend = withBackend();

test('11. after 10 minutes the biometric prompt appears, and 3 failures lead to sign-in', async () => {
  const gym = await backend.addGym();
  await openWithLock(await gym.addMember());

  await returnAfter(10, 'fail', 'fail', 'fail');
  await see(/2 attempts left/);
  expect(phone.biometricPrompts).toBe(1);
  expect(shows('Hi, Mia')).toBe(false);

  await press('Try again');
  await see(/1 attempt left/);
  await press('Try again');

  await see('Find your gym');
  expect(shows(/Unlocking failed three times/)).toBe(true);
  expect(phone.biometricPrompts).toBe(3);
});
