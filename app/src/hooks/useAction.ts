import { useRef, useState } from 'react';

import { toApiError } from '@/api/errors';

import { useToast } from './useToast';

interface Options {
  /** A toast for when it worked. */
  success?: string;
}

/** Resolves to undefined after a failure, which it has shown, and for a second press while the first runs. */
type Run<Arguments extends unknown[], Result> = (...args: Arguments) => Promise<{ data: Result } | undefined>;

/** Runs async work from a button. Returns the function to call, and whether it is running. */
export function useTask<Arguments extends unknown[], Result>(
  work: (...args: Arguments) => Promise<Result>,
  { success }: Options = {},
): [run: Run<Arguments, Result>, busy: boolean] {
  const showToast = useToast();
  const running = useRef(new Set<string>());
  const [busy, setBusy] = useState(false);

  const run: Run<Arguments, Result> = async (...args) => {
    // One hook may serve many rows, so only a repeat with the same arguments counts as a double press.
    const press = JSON.stringify(args);
    if (running.current.has(press)) return undefined;
    running.current.add(press);
    setBusy(true);
    try {
      const data = await work(...args);
      if (success) showToast(success, 'success');
      return { data };
    } catch (thrown) {
      showToast(toApiError(thrown).message, 'danger');
      return undefined;
    } finally {
      running.current.delete(press);
      setBusy(running.current.size > 0);
    }
  };
  return [run, busy];
}

/** `useTask` for what a mutation hook returns. */
export function useAction<Argument, Result>(
  [trigger]: readonly [(argument: Argument) => { unwrap: () => Promise<Result> }, unknown],
  options?: Options,
): [run: Run<[Argument], Result>, busy: boolean] {
  return useTask((argument: Argument) => trigger(argument).unwrap(), options);
}
