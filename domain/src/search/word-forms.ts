/** Singular and plural endings. Every pair that fits is tried, since a made-up form matches nothing. */
const ENDINGS: readonly (readonly [singular: string, plural: string])[] = [
  ['s', 'ses'],
  ['x', 'xes'],
  ['z', 'zes'],
  ['ch', 'ches'],
  ['sh', 'shes'],
  ['to', 'toes'],
  ['go', 'goes'],
  ['ro', 'roes'],
  ['no', 'noes'],
  ['y', 'ies'],
  ['lf', 'lves'],
  ['af', 'aves'],
  ['rf', 'rves'],
  ['ife', 'ives'],
  ['man', 'men'],
  ['child', 'children'],
  ['foot', 'feet'],
  ['tooth', 'teeth'],
  ['mouse', 'mice'],
  ['goose', 'geese'],
  ['cactus', 'cacti'],
];

/** The word with its singulars and plurals. */
export function wordForms(word: string): string[] {
  const forms = new Set([word]);
  if (word.length > 2 && /[^s]s$/.test(word)) forms.add(word.slice(0, -1));
  if (word.length > 1 && !word.endsWith('s')) forms.add(`${word}s`);
  for (const [singular, plural] of ENDINGS) {
    if (word.length > 2 && word.endsWith(singular)) forms.add(word.slice(0, -singular.length) + plural);
    if (word.length > 3 && word.endsWith(plural)) forms.add(word.slice(0, -plural.length) + singular);
  }
  return [...forms];
}

const ALPHABET = 'abcdefghijklmnopqrstuvwxyz';

/** Numbers and short model names, such as "ps5", mean another thing when one character changes. */
const FORGIVABLE = /^(\D{3,24}|(?=.*\D{3}).{5,24})$/;

/** What the word becomes when one wrong, missing, extra or swapped letter is put right. */
export function oneSlipAway(word: string): string[] {
  if (!FORGIVABLE.test(word)) return [];
  const letters = new Set(ALPHABET + word);
  const found = new Set<string>();
  for (let place = 0; place <= word.length; place++) {
    const before = word.slice(0, place);
    const after = word.slice(place);
    found.add(before + after.slice(1));
    found.add(before + after.charAt(1) + after.charAt(0) + after.slice(2));
    for (const letter of letters) found.add(before + letter + after).add(before + letter + after.slice(1));
  }
  found.delete(word);
  return [...found];
}
