import { oneSlipAway, wordForms } from '@social-commerce/domain/search/word-forms';
import { sql } from 'kysely';

import { PREPARED } from '../platform/database/prepared';
import type { Db } from '../platform/database/tables';

/** As in the database's `words_of`. */
const LONGEST_WORD = 60;
/** Folding can lengthen text many times over. */
const LONGEST_FOLDED_TEXT = 150;
const SHORTEST_INDEXED_PREFIX = 3;
const MAX_COMPLETIONS = 16;

/** What was typed between two spaces: "t-shirt" is the word "tshirt", with the parts "t" and "shirt". */
interface Typed {
  word: string;
  parts: string[];
  unfinished: boolean;
}

export interface Terms {
  /** A `tsquery` that a listing's words must satisfy. */
  all: string;
  /** One that every such listing satisfies too, and that the index answers sooner. */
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

/** Which of `words` are in use, and the first few in use that start with `prefix`. */
async function knownAmong(db: Db, words: string[], prefix?: string): Promise<string[]> {
  const begun = sql`
    union (
      select word from search_words where word >= ${prefix} and word < ${`${prefix}\uffff`}
      order by word limit ${MAX_COMPLETIONS + 1}
    )`;
  const { rows } = await sql<{ word: string }>`
    select word from search_words where word = any((select ${words}::text[])::text[]) ${prefix ? begun : sql``}`.execute(
    db,
  );
  return rows.map((row) => row.word);
}

function findTypos(typed: Typed[], known: string[]): number[] {
  const inUse = (word: string): boolean => wordForms(word).some((form) => known.includes(form));
  return typed.flatMap(({ word, parts, unfinished }, place) => {
    const begun = unfinished && known.some((other) => other.startsWith(word));
    return begun || inUse(word) || parts.every(inUse) ? [] : [place];
  });
}

// Folded words hold only letters and digits, so quoting them is enough.
function anyOf(words: string[], prefix?: string): string {
  const choices = [...new Set(words)].map((word) => `'${word}'`);
  return `(${(prefix === undefined ? choices : [`'${prefix}':*`, ...choices]).join(' | ')})`;
}

/** `completions`, when given, are all the words in use that an unfinished word could become. */
function termOf({ word, parts, unfinished }: Typed, mended: string[], completions?: string[]): string {
  const forms = [word, ...mended].flatMap(wordForms);
  const joined = completions
    ? anyOf([...forms, ...completions])
    : anyOf(forms, unfinished ? word : undefined);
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
  const asked = typed.flatMap(({ word, parts }) => [word, ...parts]).flatMap(wordForms);
  const known = await knownAmong(db, asked, last.word);
  const typos = leniency.typos ?? findTypos(typed, known);
  const completions = known.filter((word) => word.startsWith(last.word));

  const all: string[] = [];
  const selective: string[] = [];
  for (const [place, chunk] of typed.entries()) {
    const forgiven = typos.includes(place) && chunk.word.length >= (leniency.shortestTypo ?? 0);
    const mended = forgiven ? await knownAmong(db, oneSlipAway(chunk.word).flatMap(wordForms)) : [];
    all.push(termOf(chunk, mended));
    // The index skips along whole words, but must read all that a prefix matches. A letter or two match much.
    if (chunk.unfinished && completions.length <= MAX_COMPLETIONS)
      selective.push(termOf(chunk, mended, completions));
    else if (!chunk.unfinished || place === 0 || chunk.word.length >= SHORTEST_INDEXED_PREFIX)
      selective.push(termOf(chunk, mended));
  }
  return { all: all.join(' & '), selective: selective.join(' & '), typos };
}
