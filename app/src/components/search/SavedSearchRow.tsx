import type { SavedSearch } from '@social-commerce/domain/saved-searches/endpoints';
import type { ReactElement } from 'react';

import { useRemoveSavedSearchMutation } from '@/api/search';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { useAction } from '@/hooks/useAction';
import { useBrowseMarket } from '@/hooks/useBrowseMarket';
import { useAppDispatch } from '@/redux/hooks';
import { savedSearchOpened } from '@/redux/marketSlice';

import { describeSearch } from './searchLabels';

export function SavedSearchRow({ search }: { search: SavedSearch }): ReactElement {
  const browse = useBrowseMarket();
  const dispatch = useAppDispatch();
  const [remove, removing] = useAction(useRemoveSavedSearchMutation(), { success: 'Search removed' });
  const [title = '', ...details] = describeSearch(search.filters, search.placeLabel);

  function open(): void {
    dispatch(savedSearchOpened(search));
    browse.onPress();
  }

  return (
    <Row
      icon="search"
      title={title}
      subtitle={details.join(' · ') || 'Anywhere in the market'}
      onPress={open}
      className="border-b border-divider pr-2"
      trailing={
        <IconButton
          icon="delete-outline"
          label={`Remove ${title}`}
          color="secondary"
          disabled={removing}
          onPress={() => void remove({ params: { id: search.id } })}
        />
      }
    />
  );
}
