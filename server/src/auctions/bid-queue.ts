import { perServer } from '../platform/context';
import { GroupCommit } from '../platform/group-commit';
import { commitBids } from './commit-bids';

/** The bids that arrive during one transaction share the next, whichever auctions they are for. */
export const bidQueue = perServer((context) => new GroupCommit(context, commitBids));
