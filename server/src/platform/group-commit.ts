import type { Context } from './context';
import { Failure } from './http/failure';
import { transact, type Tx } from './transaction';

const MAX_REQUESTS_A_COMMIT = 200;

/**
 * Requests that arrive during one transaction share the next, so round trips and commits are paid once a batch.
 * `decide` gives one answer or refusal a request, in order. Each settles only after the commit.
 */
export function groupCommit<Request, Answer>(
  context: Context,
  decide: (tx: Tx, requests: Request[]) => Promise<(Answer | Failure)[]>,
): (request: Request) => Promise<Answer> {
  const waiting: { request: Request; resolve(answer: Answer): void; reject(error: unknown): void }[] = [];
  let draining = false;

  async function commit(batch: typeof waiting): Promise<void> {
    const requests = batch.map(({ request }) => request);
    try {
      const answers = await transact(context, (tx) => decide(tx, requests));
      answers.forEach((answer, turn) => {
        if (answer instanceof Failure) batch[turn]?.reject(answer);
        else batch[turn]?.resolve(answer);
      });
    } catch (error) {
      for (const waiter of batch) waiter.reject(error);
    }
  }

  async function drain(): Promise<void> {
    draining = true;
    while (waiting.length > 0) await commit(waiting.splice(0, MAX_REQUESTS_A_COMMIT));
    draining = false;
  }

  return (request) =>
    new Promise((resolve, reject) => {
      waiting.push({ request, resolve, reject });
      if (!draining) void drain();
    });
}
