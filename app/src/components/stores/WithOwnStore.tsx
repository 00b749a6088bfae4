import type { Store } from '@social-commerce/domain/stores/schemas';
import type { ReactElement } from 'react';

import { useOwnStoreQuery } from '@/api/stores';
import { Loaded } from '@/components/lists/Loaded';
import { showableData } from '@/components/lists/queryState';
import { Screen } from '@/components/ui/Screen';
import { useMe } from '@/hooks/useSession';

interface Props {
  /** Shown while the store loads, or fails to. */
  header: ReactElement;
  /** Draws the whole screen. It is given null for a member who has no store yet. */
  children: (store: Store | null) => ReactElement;
}

export function WithOwnStore({ header, children }: Props): ReactElement {
  const hasStore = useMe().storeId !== null;
  const query = useOwnStoreQuery({}, { skip: !hasStore });
  const store = hasStore ? showableData(query) : null;
  if (store !== undefined) return children(store);
  return (
    <Screen header={header}>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}
