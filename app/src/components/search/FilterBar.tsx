import { ADULT_CATEGORIES, categorySchema } from '@social-commerce/domain/listings/kinds';
import { sortSchema, type Sort } from '@social-commerce/domain/search/filters';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { useMe } from '@/hooks/useSession';
import { CATEGORY_LABELS } from '@/lib/listingLabels';
import type { MarketChoices } from '@/redux/marketSlice';

import { PriceForm } from './PriceForm';
import { priceRangeLabel, SORT_LABELS } from './searchLabels';
import type { MarketSearch } from './useMarketSearch';
import type { SearchPlace } from './useSearchPlace';

interface Props {
  search: MarketSearch;
  searchPlace: SearchPlace;
  /** A map has no order, and always has a radius. */
  onMap: boolean;
}

type Panel = 'Sort by' | 'Category' | 'Price' | 'Distance';

const SORTS = sortSchema.options.map((value) => ({ value, label: SORT_LABELS[value] }));
const RADII = [1, 2, 5, 10, 25, 50, 100, 500].map((value) => ({ value, label: `${value} km` }));

export function FilterBar({ search, searchPlace, onMap }: Props): ReactElement {
  const { seeAdultGoods } = useMe().abilities;
  const [panel, setPanel] = useState<Panel>();
  const { choices, place } = search;
  const { sort = 'newest', category, radiusKm } = choices;
  const prices = priceRangeLabel(choices);
  const categories = categorySchema.options
    .filter((value) => seeAdultGoods || !ADULT_CATEGORIES.includes(value))
    .map((value) => ({ value, label: CATEGORY_LABELS[value] }));

  const close = (): void => setPanel(undefined);
  const sheet = (title: Panel): Omit<ComponentProps<typeof Sheet>, 'children'> => ({
    title,
    open: panel === title,
    onClose: close,
  });

  function apply(changes: MarketChoices): void {
    close();
    search.choose(changes);
  }

  function sortBy(chosen: Sort): void {
    if (chosen !== 'nearest') return apply({ sort: chosen });
    close();
    searchPlace.need(() => apply({ sort: chosen }));
  }

  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4 py-1"
      >
        {!onMap && (
          <Chip
            icon="swap-vert"
            label={SORT_LABELS[sort]}
            selected={sort !== 'newest'}
            onPress={() => setPanel('Sort by')}
          />
        )}
        <Chip
          label={category ? CATEGORY_LABELS[category] : 'Category'}
          selected={category !== undefined}
          onPress={() => setPanel('Category')}
        />
        <Chip label={prices ?? 'Price'} selected={prices !== undefined} onPress={() => setPanel('Price')} />
        <Chip
          label={radiusKm ? `Within ${radiusKm} km` : 'Distance'}
          selected={radiusKm !== undefined}
          onPress={() => searchPlace.need(() => setPanel('Distance'))}
        />
      </ScrollView>

      <Sheet {...sheet('Sort by')}>
        <ChipGroup label="Order" options={SORTS} value={sort} onChange={sortBy} />
      </Sheet>
      <Sheet {...sheet('Category')}>
        <ChipGroup
          label="Categories"
          options={[{ value: undefined, label: 'All categories' }, ...categories]}
          value={category}
          onChange={(chosen) => apply({ category: chosen })}
        />
      </Sheet>
      <Sheet {...sheet('Price')}>
        <PriceForm choices={choices} onApply={apply} />
      </Sheet>
      <Sheet {...sheet('Distance')}>
        <Row
          icon="place"
          title={`From ${place?.label || 'your pin'}`}
          subtitle="Change the place"
          className="rounded-xl border border-divider"
          onPress={() => {
            close();
            searchPlace.pickByHand();
          }}
        />
        <ChipGroup
          label="Radius"
          options={onMap ? RADII : [{ value: undefined, label: 'Any distance' }, ...RADII]}
          value={radiusKm}
          onChange={(chosen) => apply({ radiusKm: chosen })}
        />
      </Sheet>
    </View>
  );
}
