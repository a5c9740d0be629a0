import {randomUUID} from 'node:crypto';
import {templateSchema} from '../../../rules/schemas/plans.js';
import {saveExercise, saveMachine} from '../../features/catalogue/writes.js';
import {addGym} from '../../features/gym/gyms.js';
import {addTemplate} from '../../features/plans/templates.js';
import {STARTER_EXERCISES, STARTER_MACHINES} from './starter/catalogue.js';
import {STARTER_TEMPLATES} from './starter/templates.js';

/** Turns days that name their exercises into days with ids. */
export const daysWithIds = (days, exerciseIdsByName) =>
  days.map(({label, items}) => ({
    id: randomUUID(),
    label,
    items: items.map(({exerciseName, ...item}) => ({
      ...item,
      id: randomUUID(),
      exerciseId: exerciseIdsByName.get(exerciseName),
    })),
  }));

export async function addStarterGym(trx, details) {
  const gym = await addGym(trx, details);
  const ofGym = {gymId: gym.id};

  const machineIds = new Map();
  for (const machine of STARTER_MACHINES) {
    machineIds.set(machine.number, (await saveMachine(trx, ofGym, machine)).id);
  }
  const exerciseIds = new Map();
  for (const {machineNumber, ...exercise} of STARTER_EXERCISES) {
    const machineId = machineIds.get(machineNumber) ?? null;
    exerciseIds.set(exercise.name, (await saveExercise(trx, ofGym, {...exercise, machineId})).id);
  }
  for (const {name, goal, days} of STARTER_TEMPLATES) {
    const template = templateSchema.parse({name, goal, days: daysWithIds(days, exerciseIds)});
    await addTemplate(trx, gym.id, {...template, starter: true});
  }
  return gym;
}
