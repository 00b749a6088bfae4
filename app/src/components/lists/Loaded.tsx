import type { ReactElement, ReactNode } from 'react';

import { Skeleton } from '@/components/ui/Skeleton';

import { LoadFailure } from './LoadFailure';
import { showableData, type QueryState } from './queryState';
import { StaleBanner } from './StaleBanner';

interface Props<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  /** Turn it off for a part of a screen that already has the offline banner. */
  banner?: boolean;
  children: (data: Data) => ReactNode;
}

/** The loading, failed and offline states around one query. */
export function Loaded<Data>({
  query,
  skeleton = <Skeleton />,
  banner = true,
  children,
}: Props<Data>): ReactElement {
  const data = showableData(query);
  if (data === undefined) {
    return query.isError ? <LoadFailure error={query.error} onRetry={query.refetch} /> : <>{skeleton}</>;
  }
  return (
    <>
      {banner && <StaleBanner failed={query.isError} onRetry={query.refetch} />}
      {children(data)}
    </>
  );
}
