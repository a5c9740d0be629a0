import {accountSchema} from '../../../../rules/schemas/accounts.js';
import {Button, Field, SaveFooter, Screen, useForm} from '../../../components';
import {useRemoteWrite} from '../../../src/hooks/useRemote';
import {ActivationCode} from './ActivationCode';
import {RoleField} from './RoleField';

export function NewAccountScreen({navigation}) {
  const form = useForm({
    schema: accountSchema,
    initial: {displayName: '', email: '', role: 'member'},
  });
  const write = useRemoteWrite((api, values) => api.gym.saveAccount(null, values));

  return write.data ? (
    <Screen title="New account" footer={<Button title="Done" onPress={navigation.goBack} />}>
      <ActivationCode account={write.data} />
    </Screen>
  ) : (
    <Screen
      title="New account"
      footer={<SaveFooter title="Issue account" form={form} write={write} />}>
      <Field label="Name" autoCapitalize="words" {...form.text('displayName')} />
      <Field
        label="Email"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        hint="They sign in with it. No mail is sent."
        {...form.text('email')}
      />
      <RoleField {...form.choice('role')} />
    </Screen>
  );
}
