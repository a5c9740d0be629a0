// SCHEDULES=10000 FIRST_SEED=1 node tests/simulation/run.js
// Prints the counts as JSON. A schedule that fails prints its seed; TRACE=1 adds every step.
import {register} from 'node:module';

register('./appModules.js', import.meta.url);
const {simulate} = await import('./schedule.js');

const {SCHEDULES = 40, FIRST_SEED = 1} = process.env;
const {counts, failedSeeds} = await simulate(Number(FIRST_SEED), Number(SCHEDULES));
console.log(JSON.stringify({...counts, failedSeeds}, null, 2));
process.exitCode = failedSeeds.length > 0 ? 1 : 0;
