import type { AuctionFields } from '@social-commerce/domain/auctions/schemas';

import { perServer, type Context } from '../platform/context';
import { groupCommit } from '../platform/group-commit';
import { commitBids } from './commit-bids';
import type { BidRequest } from './judge';

/** The bids that arrive during one transaction share the next, whichever auctions they are for. */
class BidQueue {
  private readonly commit: (bid: BidRequest) => Promise<AuctionFields>;
  /** Oldest first. */
  private readonly undecided = new Set<BidRequest>();
  private newest?: Promise<unknown>;

  constructor(private readonly context: Context) {
    this.commit = groupCommit(context, commitBids);
  }

  /** Settles only after the commit, so an acknowledged bid is on disk. */
  place(bid: Omit<BidRequest, 'receivedAt'>): Promise<AuctionFields> {
    const request = { ...bid, receivedAt: this.context.clock() };
    const forget = (): boolean => this.undecided.delete(request);
    this.undecided.add(request);
    const answer = this.commit(request);
    this.newest = answer.then(forget, forget);
    return answer;
  }

  /** Waits until every bid that this process has received so far is decided. */
  async settled(): Promise<void> {
    await this.newest;
  }

  /** Every bid that this process received before this time has been decided. */
  decidedUntil(): Date {
    const [oldest] = this.undecided;
    return oldest?.receivedAt ?? this.context.clock();
  }
}

export const bidQueue = perServer((context) => new BidQueue(context));
