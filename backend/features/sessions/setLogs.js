// The index of a member's work sets by exercise.
import {progressPoint, workSets} from '../../../rules/history.js';
import {toGrams} from '../../../rules/units.js';
import {findStoredSession} from './queries.js';

export const exerciseIdsOf = (...sessions) => [
  ...new Set(sessions.flatMap(session => session?.sets.map(set => set.exerciseId) ?? [])),
];

export async function indexSets(trx, {memberId, clientId, startedAt, sets}) {
  const rows = workSets(sets).map(({exerciseId, reps, weightKg}, position) => ({
    memberId,
    exerciseId,
    startedAt,
    sessionClientId: clientId,
    position,
    reps,
    grams: toGrams(weightKg),
  }));
  if (rows.length > 0) {
    await trx.insertInto('setLogs').values(rows).execute();
  }
}

export function unindexSets(trx, session) {
  const {memberId, startedAt, clientId} = session;
  return trx
    .deleteFrom('setLogs')
    .where(eb => eb.and({memberId, startedAt, sessionClientId: clientId}))
    .where('exerciseId', 'in', exerciseIdsOf(session))
    .execute();
}

const logsOf = (db, memberId, exerciseId) =>
  db.selectFrom('setLogs').where(eb => eb.and({memberId, exerciseId}));

export async function progressOf(db, memberId, exerciseId, exercises) {
  const logs = await logsOf(db, memberId, exerciseId)
    .select(['sessionClientId', 'startedAt', 'reps', 'grams'])
    .orderBy('startedAt')
    .orderBy('sessionClientId')
    .execute();
  const sessions = [];
  for (const {sessionClientId, startedAt, reps, grams} of logs) {
    if (sessions.at(-1)?.clientId !== sessionClientId) {
      sessions.push({clientId: sessionClientId, startedAt, sets: []});
    }
    sessions.at(-1).sets.push({exerciseId, reps, weightKg: grams / 1000});
  }
  return sessions.map(session => progressPoint(session, exerciseId, exercises));
}

/** The work sets of an exercise from the last workout that had any. */
export async function lastSetsOf(db, memberId, exerciseId) {
  const latest = await logsOf(db, memberId, exerciseId)
    .select('sessionClientId')
    .orderBy('startedAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  const stored = latest && (await findStoredSession(db, memberId, latest.sessionClientId));
  return workSets(stored?.session?.sets ?? []).filter(set => set.exerciseId === exerciseId);
}
