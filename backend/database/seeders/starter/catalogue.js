// The machines and exercises that a new gym starts with, for its staff to edit.

import {ARM_EXERCISES} from './arms.js';
import {BACK_EXERCISES} from './back.js';
import {CHEST_AND_SHOULDER_EXERCISES} from './chestAndShoulders.js';
import {CORE_EXERCISES} from './core.js';
import {HIP_EXERCISES} from './hips.js';
import {LEG_EXERCISES} from './legs.js';

export const STARTER_MACHINES = [
  {number: 1, name: 'Squat rack'},
  {number: 2, name: 'Bench press station'},
  {number: 3, name: 'Lifting platform'},
  {number: 4, name: 'Chest press'},
  {number: 5, name: 'Shoulder press'},
  {number: 6, name: 'Pec deck'},
  {number: 7, name: 'Seated row'},
  {number: 8, name: 'Lat pulldown'},
  {number: 9, name: 'Assisted pull-up and dip'},
  {number: 10, name: 'Chest-supported row'},
  {number: 11, name: 'Cable crossover'},
  {number: 12, name: 'Cable tower'},
  {number: 13, name: 'Preacher curl'},
  {number: 14, name: 'Pull-up bar'},
  {number: 15, name: 'Leg press'},
  {number: 16, name: 'Hack squat'},
  {number: 17, name: 'Leg extension'},
  {number: 18, name: 'Seated leg curl'},
  {number: 19, name: 'Lying leg curl'},
  {number: 20, name: 'Hip thrust'},
  {number: 21, name: 'Inner and outer thigh'},
  {number: 22, name: 'Standing calf raise'},
  {number: 23, name: 'Seated calf raise'},
  {number: 24, name: 'Back extension bench'},
  {number: 25, name: 'Ab crunch'},
];

export const STARTER_EXERCISES = [
  ...CHEST_AND_SHOULDER_EXERCISES,
  ...BACK_EXERCISES,
  ...ARM_EXERCISES,
  ...CORE_EXERCISES,
  ...HIP_EXERCISES,
  ...LEG_EXERCISES,
];
