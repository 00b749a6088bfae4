import type { AuctionFields } from '@social-commerce/domain/auctions/schemas';

import { perServer, type Context } from '../platform/context';
import { Failure } from '../platform/http/failure';
import { transact } from '../platform/transaction';
import { commitBids } from './commit-bids';
import type { BidRequest } from './judge';

const MAX_BIDS_A_COMMIT = 500;

interface WaitingBid extends BidRequest {
  resolve(fields: AuctionFields): void;
  reject(error: unknown): void;
}

/** Group commit: the bids that arrive during one transaction share the next, whichever auctions they are for. */
class BidQueue {
  private readonly waiting: WaitingBid[] = [];
  private committing: WaitingBid[] = [];
  private draining = false;
  private newest?: Promise<unknown>;

  constructor(private readonly context: Context) {}

  /** Settles only after the commit, so an acknowledged bid is on disk. */
  place(bid: Omit<BidRequest, 'receivedAt'>): Promise<AuctionFields> {
    const answer = new Promise<AuctionFields>((resolve, reject) => {
      this.waiting.push({ ...bid, receivedAt: this.context.clock(), resolve, reject });
      if (!this.draining) void this.drain();
    });
    this.newest = answer;
    return answer;
  }

  /** Waits until every bid that this process has received so far is decided. */
  async settled(): Promise<void> {
    await Promise.allSettled([this.newest]);
  }

  /** Every bid that this process received before this time has been decided. */
  decidedUntil(): Date {
    return (this.committing[0] ?? this.waiting[0])?.receivedAt ?? this.context.clock();
  }

  private async drain(): Promise<void> {
    this.draining = true;
    while ((this.committing = this.waiting.splice(0, MAX_BIDS_A_COMMIT)).length > 0)
      await this.commit(this.committing);
    this.draining = false;
  }

  private async commit(batch: WaitingBid[]): Promise<void> {
    try {
      const answers = await transact(this.context, (tx) => commitBids(tx, batch));
      answers.forEach((answer, turn) => {
        if (answer instanceof Failure) batch[turn]?.reject(answer);
        else batch[turn]?.resolve(answer);
      });
    } catch (error) {
      for (const bid of batch) bid.reject(error);
    }
  }
}

export const bidQueue = perServer((context) => new BidQueue(context));
