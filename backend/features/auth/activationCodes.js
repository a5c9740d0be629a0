import {randomInt} from 'node:crypto';
import {DAY_MS} from '../../../rules/weeks.js';
import {timeAfter} from '../../database/columns.js';
import {digest} from '../../secrets.js';

// No 0, 1, I, L or O: the code is read off a screen or a slip of paper.
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const VALID_MS = 7 * DAY_MS;

const group = () => Array.from({length: 4}, () => ALPHABET[randomInt(ALPHABET.length)]).join('');

export const activationHashOf = typed => digest(typed.toUpperCase().replace(/[^A-Z0-9]/g, ''));

export const newActivation = now => ({
  activationCode: [group(), group(), group()].join('-'),
  activationExpiresAt: timeAfter(now, VALID_MS),
});
