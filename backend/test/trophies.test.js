import assert from 'node:assert/strict';
import {test} from 'node:test';
import {DAY_MS} from '../../rules/weeks.js';
import {timeAfter} from '../database/columns.js';
import {workout} from './support/bodies.js';
import {startServer} from './support/server.js';

const {gym} = await startServer();
const bench = gym.exerciseId('Bench press');
const setTrophies = trophiesEnabled => gym.admin.patch('/gym', {trophiesEnabled});
const kindsOf = async member => (await member.sync()).awards.map(award => award.kind).sort();

const train = (member, starts) =>
  Promise.all(
    starts.map(startedAt => member.post('/sessions', workout([[bench, 50, 5]], {startedAt}))),
  );

/** Each Monday and Thursday. */
const weeksFrom = (monday, weeks) =>
  Array.from({length: weeks}, (_, week) =>
    [0, 3].map(day => timeAfter(`${monday}T12:00:00Z`, (week * 7 + day) * DAY_MS)),
  ).flat();

test('switching trophies on awards what was earned, and switching them off only hides it', async () => {
  await setTrophies(false);
  const member = await gym.addMember();
  const [first] = await train(member, weeksFrom('2026-03-02', 4));
  const {cursor, awards: whileOff} = await member.sync();
  assert.deepEqual(whileOff, []);
  await setTrophies(true);
  const {awards} = await member.sync(cursor);
  assert.deepEqual(
    awards.map(award => award.kind),
    ['streak_4w'],
  );

  await setTrophies(false);
  assert.deepEqual(await kindsOf(member), []);
  await member.delete(`/sessions/${first.clientId}`);
  await setTrophies(true);
  assert.deepEqual((await member.sync()).awards, awards);
  await member.delete('/me/training-data');
  assert.deepEqual(await kindsOf(member), []);
});

test("weeks begin on the gym's Monday, and run across New Year", async () => {
  await setTrophies(true);
  const kindsAfter = async lastWeek => {
    const member = await gym.addMember();
    await train(member, [...weeksFrom('2026-12-07', 3), ...lastWeek]);
    return kindsOf(member);
  };
  assert.deepEqual(await kindsAfter(['2026-12-28T12:00:00Z', '2027-01-03T12:00:00Z']), [
    'streak_4w',
  ]);
  assert.deepEqual(await kindsAfter(['2026-12-27T23:30:00Z', '2026-12-30T12:00:00Z']), [
    'streak_4w',
  ]);
  assert.deepEqual(await kindsAfter(['2026-12-28T12:00:00Z', '2027-01-03T23:30:00Z']), []);
});

test('a late workout completes a long streak in a long history', async () => {
  await setTrophies(true);
  const member = await gym.addMember();
  const streak = weeksFrom('2025-01-06', 12);
  await train(member, [...streak.slice(0, -1), ...Array(77).fill('2026-06-01T12:00:00Z')]);
  assert.deepEqual(await kindsOf(member), ['sessions_100', 'sessions_50', 'streak_4w']);
  await train(member, streak.slice(-1));
  assert.ok((await kindsOf(member)).includes('streak_12w'));
});
