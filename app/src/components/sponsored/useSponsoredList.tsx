import type { FlashListProps } from '@shopify/flash-list';
import type { Page } from '@social-commerce/domain/api/page';
import type { ServedPromotion, SponsoredItem } from '@social-commerce/domain/promotions/schemas';
import { VIEW_RULE } from '@social-commerce/domain/promotions/terms';
import { useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';

import { itemsOf, type KeyOf } from '@/components/lists/pages';
import { useSight } from '@/hooks/useIsSeen';
import { useAppSelector } from '@/redux/hooks';

import { recordAdEvent } from './adEvents';
import { AdMenu, type AdSheet } from './AdMenu';
import { SponsoredSlot } from './SponsoredSlot';
import { useEndedAds } from './useEndedAds';
import { createViewCounter } from './viewCounter';

// The list's own timer follows positions rather than items, and runs on under another screen.
const HALF_IN_VIEW = { itemVisiblePercentThreshold: VIEW_RULE.percentVisible, minimumViewTime: 0 };

interface Options<Organic> {
  data: { pages: Page<Organic | SponsoredItem>[] } | undefined;
  /** Must be the same function at each render. */
  keyOf: KeyOf<Organic>;
  /** Likewise, or every row is drawn again. */
  renderItem: (item: Organic) => ReactElement;
  /** Cards take a whole, low row of a two-column grid. */
  inGrid?: boolean;
}

interface SponsoredList<Item> {
  /** For `PagedList`. */
  listProps: Pick<
    FlashListProps<Item>,
    'viewabilityConfig' | 'onViewableItemsChanged' | 'getItemType' | 'overrideItemLayout'
  > & { keyOf: KeyOf<Item>; filter: (item: Item) => boolean; renderItem: (item: Item) => ReactElement };
  /** Goes beside the list, so that it stays open when a refresh replaces its card. */
  adMenu: ReactElement | undefined;
}

function isSponsored(item: { kind: string }): item is SponsoredItem {
  return item.kind === 'sponsored';
}

function adsIn(items: ({ kind: string } | undefined)[]): ServedPromotion[] {
  return items.flatMap((item) => (item && isSponsored(item) ? item.promotion : []));
}

/** Draws a list's sponsored cards, drops those that have ended, and counts those that are really seen. */
export function useSponsoredList<Organic extends { kind: string }>({
  data,
  keyOf: organicKey,
  renderItem: renderOrganic,
  inGrid = false,
}: Options<Organic>): SponsoredList<Organic | SponsoredItem> {
  type Item = Organic | SponsoredItem;
  const [menu, setMenu] = useState<{ ad: ServedPromotion; sheet: AdSheet }>();
  const hiddenIds = useAppSelector((state) => state.hiddenAds);
  const sight = useSight();

  const keyOf = useCallback(
    (item: Item) => (isSponsored(item) ? item.promotion.viewToken : organicKey(item)),
    [organicKey],
  );
  const items = useMemo(() => itemsOf(data, keyOf), [data, keyOf]);
  const ended = useEndedAds(useMemo(() => adsIn(items), [items]));
  const filter = useCallback(
    (item: Item) => !isSponsored(item) || !ended.includes(item.promotion.viewToken),
    [ended],
  );

  const [count] = useState(() => createViewCounter((viewToken) => recordAdEvent(viewToken, 'view')));
  const positionsInView = useRef<number[]>([]);
  const recount = useCallback(() => {
    const shown = sight.isSeen() && !menu ? items.filter(filter) : [];
    const inView = adsIn(positionsInView.current.map((position) => shown[position]));
    count(inView.filter((ad) => !hiddenIds.includes(ad.id)));
  }, [count, filter, hiddenIds, items, menu, sight]);
  useEffect(() => {
    recount();
    return sight.listen(recount);
  }, [recount, sight]);
  useEffect(() => () => count([]), [count]);

  const renderItem = useCallback(
    (item: Item) =>
      isSponsored(item) ? (
        <SponsoredSlot
          ad={item.promotion}
          inGrid={inGrid}
          onSheet={(sheet) => setMenu({ ad: item.promotion, sheet })}
        />
      ) : (
        renderOrganic(item)
      ),
    [inGrid, renderOrganic],
  );

  return {
    listProps: {
      keyOf,
      filter,
      getItemType: (item) => item.kind,
      overrideItemLayout(layout, item): void {
        layout.span = inGrid && isSponsored(item) ? 2 : 1;
      },
      viewabilityConfig: HALF_IN_VIEW,
      onViewableItemsChanged({ viewableItems }): void {
        positionsInView.current = viewableItems.flatMap(({ index }) => index ?? []);
        recount();
      },
      renderItem,
    },
    adMenu: menu && <AdMenu {...menu} onSheet={(sheet) => setMenu(sheet && { ad: menu.ad, sheet })} />,
  };
}
