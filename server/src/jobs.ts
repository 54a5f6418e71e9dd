import type { Context } from './context';

/** Timed work. Every server runs every job, so a job claims its rows. */
export interface Job {
  name: string;
  everyMs: number;
  /** Does all that is due by the context's clock. */
  run(ctx: Context, stopping: AbortSignal): Promise<void>;
  /** Waits for work that `run` left going. */
  finish?(ctx: Context): Promise<void>;
}

export interface JobRunner {
  start(): void;
  wake(name: string): void;
  /** Resolves once all that was due at the call has run. */
  runDue(): Promise<void>;
  stop(): Promise<void>;
}

export function jobRunner(ctx: Context, jobs: Job[]): JobRunner {
  const latest = new Map<Job, Promise<void>>();
  const waiting = new Set<Job>();
  let timers: NodeJS.Timeout[] = [];
  const stopping = new AbortController();

  const logFailure =
    (job: Job) =>
    (err: unknown): void =>
      ctx.log.error({ err, job: job.name }, 'job failed');
  const finish = async (job: Job): Promise<void> =>
    job.finish?.(ctx).catch(logFailure(job));

  // A job never overlaps itself, and calls during a run share the next one.
  function request(job: Job): Promise<void> {
    const previous = latest.get(job) ?? Promise.resolve();
    if (waiting.has(job)) return previous;

    waiting.add(job);
    const next = previous
      .then(() => {
        waiting.delete(job);
        return stopping.signal.aborted
          ? undefined
          : job.run(ctx, stopping.signal);
      })
      .catch(logFailure(job));
    latest.set(job, next);
    return next;
  }

  return {
    start() {
      timers = jobs.map((job) =>
        setInterval(() => void request(job), job.everyMs)
      );
    },
    wake(name) {
      for (const job of jobs) if (job.name === name) void request(job);
    },
    async runDue() {
      for (const job of jobs) {
        await request(job);
        await finish(job);
      }
    },
    async stop() {
      stopping.abort();
      timers.forEach(clearInterval);
      await Promise.all(latest.values());
      await Promise.all(jobs.map(finish));
    },
  };
}
