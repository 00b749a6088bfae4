import type { MemberSummary } from '@social-commerce/domain/accounts/schemas';
import { useState } from 'react';

import { usePeopleSearchInfiniteQuery } from '@/api/people';
import { itemsOf } from '@/components/lists/pages';
import type { PagedQueryState } from '@/components/lists/queryState';
import { useMe } from '@/hooks/useSession';

import { knownThreads } from './directThread';

/** People whom the member has chatted with, then those they follow. A search goes through everyone. */
export function useRecipients(q: string | undefined): {
  query: PagedQueryState<MemberSummary>;
  people: MemberSummary[];
} {
  const me = useMe();
  const query = usePeopleSearchInfiniteQuery({ query: { q } });
  // Read once, so that rows don't move under the thumb as each send reorders the inbox.
  const [recent] = useState(() => knownThreads().flatMap((thread) => (thread.order ? [] : thread.peer)));
  const matches = ({ displayName, handle }: MemberSummary): boolean =>
    `${displayName} @${handle}`.toLowerCase().includes(q?.toLowerCase() ?? '');
  const found = [...recent.filter(matches), ...itemsOf(query.currentData)].filter(({ id }) => id !== me.id);
  return { query, people: [...new Map(found.map((person) => [person.id, person])).values()] };
}
