import {List, SwitchRow} from '../../../components';
import {biometryName} from '../../../src/device/biometrics';
import {useAccount, useAccountState} from '../../../src/store/AccountContext';
import {switchLock} from '../../auth/lockSetting';
import {usePhoneSetting} from './usePhoneSetting';

export function LockSetting() {
  const account = useAccount();
  const enabled = useAccountState(state => state.lock.enabled);
  const [name] = usePhoneSetting(biometryName);
  return (
    <List>
      <SwitchRow
        title="Biometric unlock"
        detail={
          name === null
            ? 'Needs a phone with face or fingerprint unlock set up'
            : `${name ?? 'Asked for'} at the start, and after 5 minutes away`
        }
        value={enabled}
        disabled={!name && !enabled}
        onChange={isOn => switchLock(account, isOn)}
      />
    </List>
  );
}
