import type { Category } from '../listings/kinds';
import { restrictedGoodsIn } from './recognise';

interface Wording {
  category: Category;
  texts: readonly string[];
}

export interface JudgedWording extends Wording {
  flagged: boolean;
}

/**
 * Whether a listing is kept from teens for its words. If its earlier wording named such goods and was not
 * flagged, a moderator cleared those words, so only others count.
 */
export function isFlagged(wording: Wording, earlier?: JudgedWording): boolean {
  const cleared = earlier && !earlier.flagged ? restrictedGoodsIn(earlier.category, earlier.texts) : [];
  return restrictedGoodsIn(wording.category, wording.texts).some(({ term }) =>
    cleared.every((mention) => mention.term !== term),
  );
}
