import assert from 'node:assert/strict';
import {test} from 'node:test';
import {machineForCode, machineForNumber, machineQrCode} from '../qrCodes.js';

const row = {id: 'a1', gymId: 'ours', number: 7, active: true};
const retired = {id: 'b2', gymId: 'ours', number: 10, active: false};
const machines = new Map([row, retired].map(machine => [machine.id, machine]));

test("a machine's code leads back to it, in any case and after it was retired", () => {
  assert.equal(machineQrCode('ours', 'a1'), 'gym:ours:m:a1');
  assert.equal(machineForCode('gym:ours:m:a1', machines), row);
  assert.equal(machineForCode(' GYM:OURS:M:A1\n', machines), row);
  assert.equal(machineForCode('gym:ours:m:b2', machines), retired);
});

test("another gym's code, an unknown machine and other text lead nowhere", () => {
  for (const text of ['gym:theirs:m:a1', 'gym:ours:m:c3', 'gym:ours:m:a1:x', 'a1', '']) {
    assert.equal(machineForCode(text, machines), null, text);
  }
});

test('a number is read as people type it, and nothing else is read as a number', () => {
  for (const typed of ['7', ' 7 ', '007', '#7', '# 7']) {
    assert.equal(machineForNumber(typed, machines), row, typed);
  }
  for (const typed of ['', '8', '7a', '-7', '7.5', '1e1', '0x7', '1 0']) {
    assert.equal(machineForNumber(typed, machines), null, typed);
  }
});
