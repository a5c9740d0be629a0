import {z} from 'zod';
import {ROLE_NAMES} from '../vocabulary.js';
import {choiceSchema, nameSchema, switchSchema} from './fields.js';

const NOT_AN_EMAIL = 'Enter an email address, such as name@example.com.';
const roleSchema = choiceSchema('The role', ROLE_NAMES);

export const emailSchema = z
  .string(NOT_AN_EMAIL)
  .trim()
  .toLowerCase()
  .max(254, NOT_AN_EMAIL)
  .regex(/^[^\s@\0]+@[^\s@\0]+$/, NOT_AN_EMAIL);

export const accountSchema = z.object({
  email: emailSchema,
  displayName: nameSchema('The name'),
  role: roleSchema,
});

export const accountChangeSchema = z.object({
  role: roleSchema.optional(),
  active: switchSchema('Active').optional(),
});
