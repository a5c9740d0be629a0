import {keepPreviousData} from '@tanstack/react-query';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {ROLE_NAMES, isStaff} from '../../../../rules/vocabulary.js';
import {DAY_MS} from '../../../../rules/weeks.js';
import {
  Avatar,
  Card,
  Chips,
  EmptyState,
  Fill,
  Glyph,
  IconButton,
  PagedList,
  Pill,
  Row,
  Screen,
  SearchField,
  Text,
} from '../../../components';
import {usePaged} from '../../../src/hooks/useRemote';
import {useAccountState} from '../../../src/store/AccountContext';
import {dayText} from '../../../src/text/dates';
import {dotted} from '../../../src/text/training';

const IDLE_DAYS = 14;
const FILTERS = {
  all: 'All',
  no_plan: 'No plan',
  open_request: 'Open request',
  idle: `Away ${IDLE_DAYS} days`,
};

function flagsOf({role, active, activated, planName, hasOpenRequest, lastTrainedAt}) {
  if (!active) {
    return [{tone: 'secondary', text: 'Deactivated'}];
  }
  const daysAway = Math.floor((Date.now() - Date.parse(lastTrainedAt)) / DAY_MS);
  const staff = isStaff(role);
  return [
    staff && {tone: 'secondary', text: ROLE_NAMES[role]},
    !activated && {tone: 'secondary', text: 'Not signed in yet'},
    hasOpenRequest && {tone: 'link', text: 'Open request'},
    !staff && !planName && {tone: 'warning', text: 'No plan'},
    !staff && daysAway >= IDLE_DAYS && {tone: 'warning', text: `Away ${daysAway} days`},
  ].filter(Boolean);
}

function MemberCard({member, onPress}) {
  const {displayName, planName, lastTrainedAt} = member;
  const flags = flagsOf(member);
  return (
    <Card onPress={onPress} style={styles.card}>
      <Row gap={12}>
        <Avatar name={displayName} />
        <Fill>
          <Text variant="row">{displayName}</Text>
          <Text variant="detail">
            {dotted(
              planName,
              lastTrainedAt ? `Last workout: ${dayText(lastTrainedAt)}` : 'No workouts yet',
            )}
          </Text>
          {flags.length > 0 && (
            <Row wrap gap={6} style={styles.flags}>
              {flags.map(flag => (
                <Pill key={flag.text} {...flag} />
              ))}
            </Row>
          )}
        </Fill>
        <Glyph name="chevron-right" tone="muted" />
      </Row>
    </Card>
  );
}

export function MembersScreen({navigation}) {
  const isAdmin = useAccountState(state => state.me.role === 'admin');
  const [typed, setTyped] = useState('');
  const [shown, setShown] = useState('all');
  const params = {search: typed.trim() || undefined, filter: shown === 'all' ? undefined : shown};
  const members = usePaged(
    ['members', params],
    (api, cursor) => api.members.list({...params, cursor}),
    {
      placeholderData: keepPreviousData,
    },
  );

  const newAccount = isAdmin && (
    <IconButton
      icon="account-plus-outline"
      label="New account"
      onPress={() => navigation.navigate('NewAccount')}
    />
  );
  return (
    <Screen title="Members" right={newAccount} scroll={false}>
      <PagedList
        query={members}
        header={
          <>
            <SearchField label="Search members" value={typed} onChangeText={setTyped} />
            <Chips scroll label="Show" options={FILTERS} value={shown} onChange={setShown} />
          </>
        }
        renderItem={member => (
          <MemberCard
            member={member}
            onPress={() => navigation.navigate('Member', {memberId: member.id})}
          />
        )}
        empty={
          <EmptyState
            icon="account-search-outline"
            title="Nobody found"
            text="Try another name or filter."
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({card: {padding: 14, paddingRight: 8}, flags: {marginTop: 4}});
