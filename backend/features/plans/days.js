import {toKg} from '../../../rules/units.js';

/** Days as they are stored: numbered by position, with weights in whole grams. */
export const orderedDays = days =>
  days.map((day, order) => ({
    ...day,
    order,
    items: day.items.map((item, position) => ({
      ...item,
      order: position,
      targetWeightKg: item.targetWeightKg && toKg(item.targetWeightKg, 'kg'),
    })),
  }));

export const exerciseIdsOfDays = days =>
  days.flatMap(day => day.items.map(item => item.exerciseId));
