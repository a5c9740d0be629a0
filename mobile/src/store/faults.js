import {createSelector} from 'reselect';
import {openFaultOf, startsBlocking} from '../../../rules/faults.js';
import {queuedOf} from './selectors';

export const selectQueuedReports = queuedOf('fault', 'meToo');

/** The faults as they will be once the server has this report. */
function withReport(faults, {clientId, machineId, category, note}) {
  const open = openFaultOf(faults, machineId);
  if (!open && !category) {
    return faults;
  }
  const fault = open ?? {id: clientId, machineId, category, note, status: 'open', reportCount: 0};
  const reported = {
    ...fault,
    blocking: fault.blocking || startsBlocking(category),
    reportCount: fault.reportCount + (fault.reportedByMe ? 0 : 1),
    reportedByMe: true,
  };
  return [reported, ...faults.filter(each => each !== open)];
}

/** The gym's faults, with this phone's waiting reports laid over them. */
export const selectFaults = createSelector(
  [state => state.faults, selectQueuedReports],
  (faults, queued) =>
    queued
      .filter(item => !item.failure)
      .map(item => item.payload)
      .reduce(withReport, faults),
);
