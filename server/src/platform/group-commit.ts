import type { Context } from './context';
import { Failure } from './http/failure';
import { transact, type Tx } from './transaction';

const MAX_REQUESTS_A_COMMIT = 200;

interface Waiter<Request, Answer> {
  request: Request;
  resolve(answer: Answer): void;
  reject(error: unknown): void;
}

/** Requests that arrive during one transaction share the next, so round trips and commits are paid once a batch. */
export class GroupCommit<Request, Answer> {
  /** Oldest first. The open transaction's batch is at the front. */
  private readonly undecided: Waiter<Request, Answer>[] = [];
  private newest?: Promise<Answer>;

  /** `decide` gives one answer or refusal a request, in order. */
  constructor(
    private readonly context: Context,
    private readonly decide: (tx: Tx, requests: Request[]) => Promise<(Answer | Failure)[]>,
  ) {}

  /** Settles only after the commit, so whatever is acknowledged is on disk. */
  submit(request: Request): Promise<Answer> {
    this.newest = new Promise((resolve, reject) => {
      if (this.undecided.push({ request, resolve, reject }) === 1) void this.drain();
    });
    return this.newest;
  }

  /** Waits until every request submitted so far is decided. */
  async settled(): Promise<void> {
    await Promise.allSettled([this.newest]);
  }

  oldestUndecided(): Request | undefined {
    return this.undecided[0]?.request;
  }

  private async drain(): Promise<void> {
    while (this.undecided.length > 0) {
      const batch = this.undecided.slice(0, MAX_REQUESTS_A_COMMIT);
      const answerAll = await this.commit(batch);
      this.undecided.splice(0, batch.length);
      // The next batch leaves first, so that the database works on it while these answers are written.
      setImmediate(answerAll);
    }
  }

  private async commit(batch: Waiter<Request, Answer>[]): Promise<() => void> {
    const requests = batch.map(({ request }) => request);
    try {
      const answers = await transact(this.context, (tx) => this.decide(tx, requests));
      return () =>
        answers.forEach((answer, turn) => {
          if (answer instanceof Failure) batch[turn]?.reject(answer);
          else batch[turn]?.resolve(answer);
        });
    } catch (error) {
      return () => batch.forEach((waiter) => waiter.reject(error));
    }
  }
}
