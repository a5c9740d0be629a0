import {byId} from '../../../rules/planDiff.js';
import {machineQrCode} from '../../../rules/qrCodes.js';
import {Refusal} from '../../http/errors.js';
import {cachedPerGym} from '../sync/revisions.js';

export const machineView = row => ({
  ...row,
  qrCode: machineQrCode(row.gymId, row.id),
  active: Boolean(row.active),
});

export const exerciseView = row => ({
  ...row,
  steps: JSON.parse(row.steps),
  attentionPoints: JSON.parse(row.attentionPoints),
  secondaryMuscles: JSON.parse(row.secondaryMuscles),
  active: Boolean(row.active),
});

/** `(db, actor)` → the gym's machines and exercises, as Maps by id and as JSON text */
export const catalogueOf = cachedPerGym('catalogueRev', async (db, gymId) => {
  const all = (table, order) =>
    db.selectFrom(table).selectAll().where('gymId', '=', gymId).orderBy(order).execute();
  const machines = (await all('machines', 'number')).map(machineView);
  const exercises = (await all('exercises', 'id')).map(exerciseView);
  return {
    machines: byId(machines),
    exercises: byId(exercises),
    machinesJson: JSON.stringify(machines),
    exercisesJson: JSON.stringify(exercises),
  };
});

// Retired entries pass: what was planned, trained or queued before must still be taken.
const requireIn = (list, what) => (catalogue, ids) => {
  if (ids.some(id => id && !catalogue[list].has(id))) {
    throw new Refusal(422, `unknown_${what}`, `This ${what} is not in your gym's catalogue.`);
  }
};

export const requireExercises = requireIn('exercises', 'exercise');
export const requireMachines = requireIn('machines', 'machine');
