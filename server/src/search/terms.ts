import { oneSlipAway, wordForms } from '@social-commerce/domain/search/word-forms';
import { sql } from 'kysely';

import { PREPARED } from '../platform/database/prepared';
import type { Db } from '../platform/database/tables';

/** As in the database's `words_of`. */
const LONGEST_WORD = 60;
/** Folding can lengthen text many times over. */
const LONGEST_FOLDED_TEXT = 150;
const SHORTEST_INDEXED_PREFIX = 3;

/** What was typed between two spaces: "t-shirt" is the word "tshirt", with the parts "t" and "shirt". */
interface Typed {
  word: string;
  parts: string[];
  unfinished: boolean;
}

export interface Terms {
  /** A `tsquery` that a listing's words must satisfy. */
  all: string;
  /** The part of it that is worth looking up in the index. */
  selective: string;
  /** The places of the words that were read as typos. */
  typos: number[];
}

async function readTyped(db: Db, text: string): Promise<Typed[]> {
  const { rows } = await sql<{ folded: string }>`select fold_text(${text}) as folded ${PREPARED}`.execute(db);
  return (rows[0]?.folded ?? '')
    .slice(0, LONGEST_FOLDED_TEXT)
    .split(' ')
    .map((chunk) => chunk.split('-').filter(Boolean))
    .filter((parts) => parts.length > 0)
    .map((parts, place, all) => ({
      word: parts.join('').slice(0, LONGEST_WORD),
      parts: parts.map((part) => part.slice(0, LONGEST_WORD)),
      unfinished: place === all.length - 1,
    }));
}

/** Which of `words` are in use, with one more that starts with `prefix` if there is any. */
async function knownAmong(db: Db, words: string[], prefix = ' '): Promise<Set<string>> {
  const { rows } = await sql<{ word: string }>`
    select word from search_words where word = any(${words}::text[])
    union all
    (select word from search_words where word >= ${prefix} and word < ${`${prefix}\uffff`} order by word limit 1)`.execute(
    db,
  );
  return new Set(rows.map((row) => row.word));
}

async function findTypos(db: Db, typed: Typed[]): Promise<number[]> {
  const asked = typed.flatMap(({ word, parts }) => [word, ...parts]).flatMap(wordForms);
  const known = await knownAmong(db, asked, typed.at(-1)?.word);
  const inUse = (word: string): boolean => wordForms(word).some((form) => known.has(form));
  return typed.flatMap(({ word, parts, unfinished }, place) => {
    const begun = unfinished && [...known].some((other) => other.startsWith(word));
    return begun || inUse(word) || parts.every(inUse) ? [] : [place];
  });
}

async function mend(db: Db, word: string): Promise<string[]> {
  return [...(await knownAmong(db, oneSlipAway(word).flatMap(wordForms)))];
}

// Folded words hold only letters and digits, so quoting them is enough.
function anyOf(words: string[], prefix?: string): string {
  const whole = words.filter((word) => prefix === undefined || !word.startsWith(prefix));
  const choices = [...new Set(whole)].map((word) => `'${word}'`);
  return `(${(prefix === undefined ? choices : [`'${prefix}':*`, ...choices]).join(' | ')})`;
}

function termOf({ word, parts, unfinished }: Typed, mended: string[]): string {
  const joined = anyOf([word, ...mended].flatMap(wordForms), unfinished ? word : undefined);
  if (parts.length === 1) return joined;
  const apart = parts.map((part, place) => {
    const open = unfinished && place === parts.length - 1 && part.length >= SHORTEST_INDEXED_PREFIX;
    return anyOf(wordForms(part), open ? part : undefined);
  });
  return `(${joined} | ${apart.join(' & ')})`;
}

interface Leniency {
  /** From the first page, so that a listing made since can't change what the text means. */
  typos?: number[];
  shortestTypo?: number;
}

/** Null when the text holds no letter or digit. */
export async function readTerms(db: Db, text: string, leniency: Leniency = {}): Promise<Terms | null> {
  const typed = await readTyped(db, text);
  const last = typed.at(-1);
  if (!last) return null;
  const typos = leniency.typos ?? (await findTypos(db, typed));
  const terms: string[] = [];
  for (const [place, chunk] of typed.entries()) {
    const forgiven = typos.includes(place) && chunk.word.length >= (leniency.shortestTypo ?? 0);
    terms.push(termOf(chunk, forgiven ? await mend(db, chunk.word) : []));
  }
  // One or two letters begin a large share of all words, so the other words find candidates sooner.
  const barelyBegun = terms.length > 1 && last.word.length < SHORTEST_INDEXED_PREFIX;
  return { all: terms.join(' & '), selective: (barelyBegun ? terms.slice(0, -1) : terms).join(' & '), typos };
}
