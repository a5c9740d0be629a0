import {EmptyState, Loading, Screen} from '../../components';
import {useAccount, useAccountState} from '../../src/store/AccountContext';

/** Stands in for a screen until the first pull has arrived. */
export function FirstSync({title}) {
  const {sync} = useAccount();
  const error = useAccountState(state => state.syncError);
  return (
    <Screen title={title}>
      {error ? (
        <EmptyState
          icon="cloud-off-outline"
          title="Your training has not arrived yet"
          text={error}
          action={{title: 'Try again', onPress: sync.now}}
        />
      ) : (
        <Loading />
      )}
    </Screen>
  );
}

const hasCatalogue = ({gym, cursor, exercises}) =>
  gym !== null && (cursor !== null || exercises.length > 0);

/** Signing out keeps a running workout and unsent work, but not the catalogue that names them. */
export const afterFirstSync = (title, Component) =>
  function AfterFirstSync(props) {
    return useAccountState(hasCatalogue) ? <Component {...props} /> : <FirstSync title={title} />;
  };
