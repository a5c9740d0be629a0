import {Button, CardList, EmptyState, Pill, Row, Screen, WaitingPill} from '../../components';
import {useAccountState} from '../../src/store/AccountContext';
import {selectExercises} from '../../src/store/selectors';
import {lastMessageOf, selectThreads} from '../../src/store/threads';
import {dayText} from '../../src/text/dates';
import {requestSubject} from '../../src/text/requests';
import {RequestCard} from './RequestCard';
import {StatusPill} from './StatusPill';

const RefusedPill = () => (
  <Row>
    <Pill tone="danger" icon="alert-circle-outline" text="Not sent" />
  </Row>
);

export function MyRequestsScreen({navigation}) {
  const threads = useAccountState(selectThreads);
  const exercises = useAccountState(selectExercises);

  function card(thread) {
    const last = lastMessageOf(thread);
    const author = last.fromStaff ? (last.authorName ?? 'Your coach') : 'You';
    return (
      <RequestCard
        title={requestSubject(thread, exercises)}
        lead={dayText(last.createdAt)}
        message={`${author}: ${last.message}`}
        unread={thread.unread}
        corner={thread.id && <StatusPill status={thread.status} />}
        onPress={() => navigation.navigate('Thread', {requestId: thread.clientId})}>
        {thread.queued && (thread.queued.failure ? <RefusedPill /> : <WaitingPill />)}
      </RequestCard>
    );
  }

  return (
    <Screen
      title="My requests"
      scroll={false}
      footer={<Button title="New request" onPress={() => navigation.navigate('NewRequest')} />}>
      <CardList
        items={threads}
        keyOf={thread => thread.clientId}
        renderItem={card}
        empty={
          <EmptyState
            icon="message-text-outline"
            title="No requests yet"
            text="Too heavy, too easy, or something hurts? Ask here, and your coach will change your plan."
          />
        }
      />
    </Screen>
  );
}
