import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import {confirm} from './dialogs';

const DISCARD = {
  title: 'Discard what you entered?',
  text: 'It has not been saved.',
  action: 'Discard',
  cancel: 'Keep editing',
  danger: true,
};

/**
 * A screen's form. `read(values)` turns what was typed into the input of the zod `schema`.
 * Leaving with unsaved changes asks first.
 */
export function useForm({initial, schema, read = values => values}) {
  const navigation = useNavigation();
  const [start] = useState(initial);
  const [values, setValues] = useState(start);
  const [errors, setErrors] = useState({});
  // Not state: `save` may be called again, and the screen left, before the next render.
  const [progress] = useState({isSaving: false, isSaved: false});

  const isChanged = Object.keys(values).some(name => values[name] !== start[name]);
  usePreventRemove(isChanged, async ({data}) => {
    if (progress.isSaved || (await confirm(DISCARD))) {
      navigation.dispatch(data.action);
    }
  });

  function change(name, value) {
    setValues(current => ({...current, [name]: value}));
    setErrors(current => ({...current, [name]: undefined}));
  }

  return {
    values,
    errors,
    change,
    hasErrors: Object.values(errors).some(Boolean),

    /** The props of a Field. */
    text: name => ({
      value: values[name],
      error: errors[name],
      onChangeText: text => change(name, text),
    }),

    /** The props of Chips, a SwitchRow or a PhotoField. */
    choice: name => ({value: values[name], onChange: value => change(name, value)}),

    /** Shows the errors at their fields, or calls `save(data)` and then `onSaved(result)`. */
    async submit(save, onSaved) {
      const {data, error} = schema.safeParse(read(values));
      if (error) {
        setErrors(
          Object.fromEntries(error.issues.map(({path, message}) => [path[0], message]).reverse()),
        );
      } else if (!progress.isSaving && !progress.isSaved) {
        progress.isSaving = true;
        try {
          const result = await save(data);
          progress.isSaved = true;
          onSaved?.(result);
        } finally {
          progress.isSaving = false;
        }
      }
    },
  };
}
