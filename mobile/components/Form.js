import {ErrorBanner} from './Banner';
import {Button} from './Button';
import {Chips} from './Chips';
import {ErrorText} from './Field';
import {Column} from './Layout';
import {Text} from './Text';

/** Chips with a visible label, and their error below. */
export const ChipsField = ({label, error, ...chips}) => (
  <Column gap={2}>
    <Text variant="label">{label}</Text>
    <Chips label={label} {...chips} />
    <ErrorText>{error}</ErrorText>
  </Column>
);

/**
 * The footer of a `useForm` screen that saves through `useRemoteWrite`. A refusal stays on show
 * beside the button, which may be far from the field at fault.
 */
export function SaveFooter({title = 'Save', form, write, onSaved}) {
  // `write.error` holds the reason.
  const save = () => form.submit(write.mutateAsync, onSaved).catch(() => {});
  return (
    <>
      {form.hasErrors ? (
        <ErrorText>Not saved yet. Check the fields above.</ErrorText>
      ) : (
        <ErrorBanner error={write.error} />
      )}
      <Button title={title} busy={write.isPending} onPress={save} />
    </>
  );
}
