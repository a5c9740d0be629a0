import {Fragment, useRef} from 'react';
import {ScrollView, View} from 'react-native';
import {Row, Screen, Text} from '../../components';
import {useAccountState} from '../../src/store/AccountContext';
import {dayText} from '../../src/text/dates';
import {themedStyles} from '../../src/theme';
import {Message} from './Message';
import {StatusPill} from './StatusPill';

function DaySeparator({text}) {
  const styles = useStyles();
  return (
    <Row>
      <View style={styles.rule} />
      <Text variant="caps">{text}</Text>
      <View style={styles.rule} />
    </Row>
  );
}

/** A thread as both sides see it. `context` stays above the messages, and children follow them. */
export function Conversation({request, title, asStaff, context, composer, onViewPlan, children}) {
  const styles = useStyles();
  const myId = useAccountState(state => state.me.id);
  const scroller = useRef(null);
  const showLatest = () => scroller.current?.scrollToEnd({animated: false});
  const days = request.messages.map(message => dayText(message.createdAt));
  return (
    <Screen
      title={title}
      right={request.id && <StatusPill status={request.status} />}
      scroll={false}
      dock={composer}>
      {context && <View style={styles.context}>{context}</View>}
      <ScrollView
        ref={scroller}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        onLayout={showLatest}
        onContentSizeChange={showLatest}
        contentContainerStyle={styles.messages}>
        {request.messages.map((message, index) => (
          <Fragment key={message.clientId}>
            {days[index] !== days[index - 1] && <DaySeparator text={days[index]} />}
            <Message
              message={message}
              isOurs={message.fromStaff === asStaff}
              isMine={Boolean(message.queued) || message.authorId === myId}
              onViewPlan={onViewPlan}
            />
          </Fragment>
        ))}
        {children}
        {request.status === 'done' && !request.queued && (
          <Text variant="detail" tone="muted" centered>
            {asStaff ? 'Marked done' : 'Your coach marked this done. Write again to reopen it.'}
          </Text>
        )}
      </ScrollView>
    </Screen>
  );
}

const useStyles = themedStyles(colors => ({
  context: {paddingHorizontal: 12, paddingTop: 12, paddingBottom: 4},
  messages: {padding: 12, gap: 10},
  rule: {flex: 1, height: 1, backgroundColor: colors.line},
}));
