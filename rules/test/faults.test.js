import assert from 'node:assert/strict';
import {test} from 'node:test';
import {blockingFaultOf, isOpenFault, openFaultOf, startsBlocking} from '../faults.js';
import {FAULT_CATEGORY_NAMES, FAULT_STATUS_NAMES} from '../vocabulary.js';

test('a fault is open until it is resolved or dismissed', () => {
  const open = Object.keys(FAULT_STATUS_NAMES).filter(status => isOpenFault({status}));
  assert.deepEqual(open, ['open', 'in_progress']);
});

test('broken and loose machines start as blocking', () => {
  assert.deepEqual(Object.keys(FAULT_CATEGORY_NAMES).filter(startsBlocking), ['broken', 'loose']);
});

test("only a machine's own open fault counts, and it blocks only when marked so", () => {
  const repaired = {machineId: 'press', status: 'resolved', blocking: true};
  const noisy = {machineId: 'press', status: 'open', blocking: false};
  const broken = {machineId: 'row', status: 'in_progress', blocking: true};
  const faults = [repaired, noisy, broken];
  assert.equal(openFaultOf(faults, 'press'), noisy);
  assert.equal(blockingFaultOf(faults, 'press'), null);
  assert.equal(blockingFaultOf(faults, 'row'), broken);
  assert.equal(openFaultOf(faults, null), null);
});
