const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f]|['`´‘’ʼ]/g;
const SPACES_AND_PUNCTUATION = /[\s!-/:-@[-`{-~\u00a1-\u00bf\u00d7\u2000-\u206f]+/g;

// Letters that Unicode does not split into a base and an accent, and the Greek final sigma.
const PLAIN_LETTERS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ς: 'σ',
};
const SPECIAL_LETTERS = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

/** Lower-case words without accents or punctuation, one space apart: "Café-Gym " → "cafe gym". */
export const searchKey = text =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(ACCENTS_AND_APOSTROPHES, '')
    .replace(SPECIAL_LETTERS, letter => PLAIN_LETTERS[letter])
    .replace(SPACES_AND_PUNCTUATION, ' ')
    .trim();

// "push up" → " pushup up", so that a word may be typed with or without its gaps.
function wordStarts(text) {
  const words = searchKey(text).split(' ');
  return words.map((_, index) => ` ${words.slice(index).join('')}`).join('');
}

/**
 * Folds the items' texts once, and returns `query => items` for each keystroke. An item matches
 * when it holds every typed word, in any order. Matches at the start of words come first.
 */
export function createSearch(items, textOf) {
  const entries = items.map(item => ({item, text: wordStarts(textOf(item))}));
  return query => {
    const words = searchKey(query).split(' ');
    const matches = entries.filter(({text}) => words.every(word => text.includes(word)));
    const startsWords = ({text}) => words.every(word => text.includes(` ${word}`));
    return [...matches.filter(startsWords), ...matches.filter(entry => !startsWords(entry))].map(
      ({item}) => item,
    );
  };
}

/** The order in which a catalogue is listed before anything is typed. */
export const byName = (a, b) => (a.name.toLowerCase() < b.name.toLowerCase() ? -1 : 1);
