import { useState, type ReactElement } from 'react';

import { MyBidList } from '@/components/auctions/MyBidList';
import { Watchlist } from '@/components/auctions/Watchlist';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { TopTabs } from '@/components/ui/TopTabs';
import { useBrowseMarket } from '@/hooks/useBrowseMarket';

// Leading and outbid share a tab, so that a lot never vanishes just when it needs a new bid.
const TABS = [
  { value: 'live', label: 'Bidding' },
  { value: 'watching', label: 'Watching' },
  { value: 'won', label: 'Won' },
  { value: 'lost', label: 'Lost' },
] as const;

export function MyBidsScreen(): ReactElement {
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('live');
  const browse = useBrowseMarket();
  return (
    <Screen header={<Header title="My bids" />}>
      <TopTabs tabs={TABS} value={tab} onChange={setTab} scrollable />
      {tab === 'watching' ? (
        <Watchlist browse={browse} />
      ) : (
        <MyBidList key={tab} list={tab} browse={browse} />
      )}
    </Screen>
  );
}
