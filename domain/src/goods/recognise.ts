import { ADULT_CATEGORIES, type Category } from '../listings/kinds';
import { ALCOHOL, ALCOHOL_OR_COLOUR, BLADES } from './adult-words';
import { DRUGS, FIREARMS, TOBACCO } from './banned-words';
import type { Family } from './family';

export interface Mention {
  kind: Family['kind'];
  /** As the word list spells it. */
  term: string;
}

interface Phrase {
  spelling: string;
  words: string[];
}

interface Entry extends Phrase {
  kind: Family['kind'];
  harmlessBefore: Phrase[];
  harmlessAfter: Phrase[];
}

/** Letters and digits part ways, so "AK47" and "ak-47" are the same two words. */
function wordsOf(text: string): string[] {
  const plain = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}'’`]/gu, '');
  return plain.match(/\p{L}+|\p{N}+/gu) ?? [];
}

function phrasesOf(list: string): Phrase[] {
  return list.split(',').map((spelling) => ({ spelling: spelling.trim(), words: wordsOf(spelling) }));
}

function singularsOf(word: string): string[] {
  const forms = [
    word,
    word.replace(/s$/, ''),
    word.replace(/(?<=s|x|ch|sh)es$/, ''),
    word.replace(/ies$/, 'y'),
  ];
  return [...new Set(forms)];
}

const entriesByFirstWord = new Map<string | undefined, Entry[]>();
for (const { kind, terms, ...harmless } of [ALCOHOL, ALCOHOL_OR_COLOUR, BLADES, FIREARMS, DRUGS, TOBACCO]) {
  const harmlessBefore = phrasesOf(harmless.harmlessBefore);
  const harmlessAfter = phrasesOf(harmless.harmlessAfter);
  for (const phrase of phrasesOf(terms)) {
    const others = entriesByFirstWord.get(phrase.words[0]) ?? [];
    entriesByFirstWord.set(phrase.words[0], [...others, { ...phrase, kind, harmlessBefore, harmlessAfter }]);
  }
}

function mentionsInClause(clause: string): Entry[] {
  const forms = wordsOf(clause).map(singularsOf);
  const standsAt = ({ words }: Phrase, start: number): boolean =>
    words.every((word, offset) => forms[start + offset]?.includes(word));

  return forms.flatMap((spellings, at) =>
    spellings
      .flatMap((word) => entriesByFirstWord.get(word) ?? [])
      .filter(
        (entry) =>
          standsAt(entry, at) &&
          !entry.harmlessBefore.some((phrase) => standsAt(phrase, at - phrase.words.length)) &&
          !entry.harmlessAfter.some((phrase) => standsAt(phrase, at + entry.words.length)),
      ),
  );
}

// A neighbour excuses a word only within a clause: "Rum, glasses included" is still rum.
const CLAUSE_BREAK = /[,;:!?+()\n]|\.\s|\s[-–—/]\s/;

/**
 * The goods that a listing's texts name, by whole words, and that its category doesn't already keep from teens.
 * So rum counts under "food" but not under "alcohol", and banned goods count everywhere.
 */
export function restrictedGoodsIn(category: Category | undefined, texts: readonly string[]): Mention[] {
  const forAdults = category !== undefined && ADULT_CATEGORIES.includes(category);
  const entries = new Set(texts.flatMap((text) => text.split(CLAUSE_BREAK)).flatMap(mentionsInClause));
  return [...entries]
    .filter(({ kind }) => kind === 'banned' || !forAdults)
    .map(({ kind, spelling }) => ({ kind, term: spelling }));
}
