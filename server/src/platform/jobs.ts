import type { Logger } from 'pino';

/** An idempotent sweep over due rows. Any number of processes may run it at once. */
export interface Job {
  name: string;
  everyMs: number;
  run(): Promise<void>;
}

export interface JobRunner {
  /** Runs each job now, and then again at its interval. */
  start(): Promise<void>;
  runAll(): Promise<void>;
  stop(): Promise<void>;
}

export function createJobRunner(jobs: readonly Job[], log: Logger): JobRunner {
  const running = new Map<Job, Promise<void>>();
  const timers: NodeJS.Timeout[] = [];

  function runUnlessRunning(job: Job): Promise<void> {
    const run = running.get(job) ?? job.run().finally(() => running.delete(job));
    running.set(job, run);
    return run;
  }

  function runAndLog(job: Job): Promise<void> {
    return runUnlessRunning(job).catch((error: unknown) =>
      log.error({ err: error, job: job.name }, 'A job failed'),
    );
  }

  return {
    start: async () => {
      for (const job of jobs) {
        await runAndLog(job);
        timers.push(setInterval(() => void (running.has(job) || runAndLog(job)), job.everyMs));
      }
    },
    runAll: async () => {
      for (const job of jobs) {
        // A run already under way may have read the clock before the caller's change.
        await Promise.allSettled([running.get(job)]);
        await runUnlessRunning(job);
      }
    },
    stop: async () => {
      timers.forEach(clearInterval);
      await Promise.allSettled(running.values());
    },
  };
}
