import {boot, phone} from './boot';

const open = id => require('../../src/device/durableStore').openDurableStore(id);

beforeEach(() => boot('ios'));

test('stores are separate and survive a kill', () => {
  open('anna').set('workout', 'three sets');
  phone.kill();
  expect(open('anna').getString('workout')).toBe('three sets');
  expect(open('ben').getAllKeys()).toEqual([]);
});

test('a write to a full disk throws and keeps the earlier value', () => {
  const store = open('anna');
  store.set('workout', 'three sets');
  phone.diskFull = true;
  expect(() => store.set('workout', 'four sets')).toThrow();
  expect(store.getString('workout')).toBe('three sets');
});
