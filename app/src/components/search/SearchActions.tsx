import { DEFAULT_CURRENCY } from '@social-commerce/domain/money/amount';
import { narrows } from '@social-commerce/domain/search/filters';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { newClientId } from '@/api/clientId';
import { useSaveSearchMutation } from '@/api/search';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';

import type { MarketSearch } from './useMarketSearch';

/** Says what a sort leaves out, since that isn't plain from its name. */
function sortNote({ sort, choices, place }: MarketSearch): string | undefined {
  if (sort === 'nearest') return `Listings with a pin, nearest to ${place?.label || 'your pin'} first`;
  if (sort === 'price' || sort === 'price_desc')
    return `Listings priced in ${choices.currency ?? DEFAULT_CURRENCY}`;
  return undefined;
}

export function SearchActions({ search }: { search: MarketSearch }): ReactElement {
  const [save, saving] = useAction(useSaveSearchMutation(), {
    success: "Saved. You'll hear of new matches.",
  });
  const { filters, choices, place } = search;
  const note = sortNote(search);
  return (
    <View className="px-2">
      {narrows(filters) && (
        <View className="flex-row flex-wrap items-center justify-between">
          <Button
            label="Save search"
            icon="notifications-none"
            variant="outline"
            size="sm"
            loading={saving}
            onPress={() =>
              void save({
                body: { ...filters, q: choices.q, placeLabel: place?.label, clientId: newClientId() },
              })
            }
          />
          <Button label="Clear all" variant="ghost" size="sm" onPress={search.clear} />
        </View>
      )}
      {note && (
        <Text variant="caption" tone="secondary" className="py-1">
          {note}
        </Text>
      )}
    </View>
  );
}
