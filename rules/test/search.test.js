import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {createSearch, searchKey} from '../search.js';

test('a key folds case, accents, spaces and punctuation, and keeps other scripts', () => {
  const keys = {
    '  Café   GYM ': 'cafe gym',
    'Push–up (wide)': 'push up wide',
    'Farmer’s walk': 'farmers walk',
    'Søren Weiß-Łukasz': 'soren weiss lukasz',
    İzmir: 'izmir',
    '100%_fit\\': '100 fit',
    'Жим ЛЁЖА': 'жим лежа',
    卧推: '卧推',
  };
  assert.deepEqual(Object.keys(keys).map(searchKey), Object.values(keys));
});

test('a key is its own key, and composed and decomposed text share one', () => {
  const property = fc.property(fc.string({unit: 'grapheme'}), text => {
    assert.equal(searchKey(searchKey(text)), searchKey(text));
    assert.equal(searchKey(text.normalize('NFD')), searchKey(text.normalize('NFC')));
  });
  fc.assert(property, {seed: 1, numRuns: 500});
});

const NAMES = ['Narrow press', 'Seated row', 'Push-up', 'Lat pulldown', 'Bankdrücken'];
const search = createSearch(NAMES, name => name);

test('every typed word must match, in any order, and may be unfinished', () => {
  assert.deepEqual(search(' ROW  sea'), ['Seated row']);
  assert.deepEqual(search('seated press'), []);
});

test('gaps, hyphens and accents may be typed or not', () => {
  assert.deepEqual(search('pushup'), ['Push-up']);
  assert.deepEqual(search('push up'), ['Push-up']);
  assert.deepEqual(search('pull-down'), ['Lat pulldown']);
  assert.deepEqual(search('drucken'), ['Bankdrücken']);
});

test('a match at the start of a word comes before one inside a word', () => {
  assert.deepEqual(search('row'), ['Seated row', 'Narrow press']);
});

test('an empty search keeps everything in order', () => {
  assert.deepEqual(search('  '), NAMES);
});
