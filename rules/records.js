// Records are a function of a member's history, whatever order it arrived in.
// `exercises` is a Map by id.
import {roundTo, toGrams} from './units.js';

const EPLEY_MAX_REPS = 12;

// Scores are whole numbers, so that true ties stay ties. A set that scores 0 does not count.
const KINDS = {
  max_weight: {score: grams => grams, perValue: 1000},
  est_1rm: {
    score: (grams, reps) => (reps <= EPLEY_MAX_REPS ? grams * (30 + reps) : 0),
    perValue: 30000,
  },
  max_volume_set: {score: (grams, reps) => grams * reps, perValue: 1000},
  max_reps: {score: (grams, reps) => (grams === 0 ? reps : 0), perValue: 1},
};
export const RECORD_KINDS = Object.keys(KINDS);

// Less than this is a rounding between kg and lb, not a gain worth announcing.
const LEAST_GAIN = 0.04;

const scoreOf = (kind, {weightKg, reps}) => KINDS[kind].score(toGrams(weightKg), reps);

/** A set's value for one kind of record, in kg or reps; 0 if it does not count. */
export const recordValue = (kind, set) => roundTo(scoreOf(kind, set) / KINDS[kind].perValue, 3);

const keyOf = (exerciseId, kind) => `${exerciseId} ${kind}`;

const byKey = records =>
  new Map(records.map(record => [keyOf(record.exerciseId, record.kind), record]));

const earnsRecords = (set, exercises) =>
  !set.warmup && exercises.get(set.exerciseId)?.equipment !== 'assisted';

function takesRecord(kind, set, session, held) {
  const score = scoreOf(kind, set);
  if (!held || score === 0) {
    return score > 0;
  }
  const lead =
    score - scoreOf(kind, held) || Date.parse(held.achievedAt) - Date.parse(set.loggedAt);
  return lead === 0 ? session.clientId < held.sessionClientId : lead > 0;
}

/** The records after these sessions, on top of records from other sessions. */
export function recordsOf(sessions, exercises, otherRecords = []) {
  const best = byKey(otherRecords);
  for (const session of sessions) {
    for (const set of session.sets.filter(each => earnsRecords(each, exercises))) {
      for (const kind of RECORD_KINDS) {
        const key = keyOf(set.exerciseId, kind);
        if (takesRecord(kind, set, session, best.get(key))) {
          best.set(key, {
            exerciseId: set.exerciseId,
            kind,
            value: recordValue(kind, set),
            weightKg: set.weightKg,
            reps: set.reps,
            setLogId: set.id,
            sessionClientId: session.clientId,
            achievedAt: set.loggedAt,
          });
        }
      }
    }
  }
  return [...best.values()];
}

/**
 * What one session achieved against the records before it: the records it beat, each with its
 * `previous` value, and the exercises it logged for the first time.
 */
export function achievementsOf(session, exercises, recordsBefore) {
  const before = byKey(recordsBefore);
  const own = recordsOf([session], exercises);
  const isNew = exerciseId => !RECORD_KINDS.some(kind => before.has(keyOf(exerciseId, kind)));
  return {
    beaten: own
      .map(record => ({
        ...record,
        previous: before.get(keyOf(record.exerciseId, record.kind))?.value,
      }))
      .filter(record => record.value - record.previous >= LEAST_GAIN),
    firstTimeIds: [...new Set(own.map(record => record.exerciseId))].filter(isNew),
  };
}
