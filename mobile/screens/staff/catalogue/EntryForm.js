import {useNavigation} from '@react-navigation/native';
import {List, SaveFooter, Screen, SwitchRow, showToast} from '../../../components';

/** The frame of a machine's or an exercise's form. `entry` is the one edited, if it is not new. */
export function EntryForm({noun, entry, retiring, form, write, children}) {
  const navigation = useNavigation();

  function onSaved({name}) {
    showToast(`${name} is saved`);
    navigation.goBack();
  }

  return (
    <Screen
      title={`${entry ? 'Edit' : 'New'} ${noun}`}
      footer={<SaveFooter form={form} write={write} onSaved={onSaved} />}>
      {children}
      {entry && (
        <List>
          <SwitchRow
            title="Retired"
            detail={retiring}
            value={!form.values.active}
            onChange={isRetired => form.change('active', !isRetired)}
          />
        </List>
      )}
    </Screen>
  );
}
