import type { ServedPromotion } from '@social-commerce/domain/promotions/schemas';
import { VIEW_RULE } from '@social-commerce/domain/promotions/terms';

type Card = Pick<ServedPromotion, 'id' | 'viewToken'>;

/**
 * Returns a function to call with the cards in view, whenever those change. An unbroken look at one promotion
 * is one view, even if the list refreshes meanwhile and serves it again under a new token.
 */
export function createViewCounter(onView: (viewToken: string) => void): (inView: Card[]) => void {
  const looks = new Map<string, ReturnType<typeof setTimeout>>();
  return (inView) => {
    for (const [id, timer] of looks) {
      if (inView.some((card) => card.id === id)) continue;
      clearTimeout(timer);
      looks.delete(id);
    }
    for (const { id, viewToken } of inView) {
      if (looks.has(id)) continue;
      const timer = setTimeout(() => onView(viewToken), VIEW_RULE.ms);
      looks.set(id, timer);
    }
  };
}
