import {z} from 'zod';
import {switchSchema} from './fields.js';

export const gymSettingsSchema = z.object({
  trophiesEnabled: switchSchema('Trophies').optional(),
  selfBuildEnabled: switchSchema('Self-build').optional(),
});
