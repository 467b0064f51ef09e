import { Cron } from 'croner';
import { deleteAbandonedUploads } from '../features/media/media-store';
import { acknowledgePurchases } from '../features/purchases/acknowledge-purchases';
import { reconcileRefunds } from '../features/purchases/reconcile-refunds';
import { purgeExpiredData } from '../features/retention/purge-expired-data';
import type { JobContext } from './job-context';

// Every job is idempotent, so each host runs all of them without a leader.
const JOBS = [
  { runJob: acknowledgePurchases, pattern: '* * * * *', runsAtStartup: true },
  { runJob: purgeExpiredData, pattern: '23 * * * *', runsAtStartup: true },
  { runJob: deleteAbandonedUploads, pattern: '53 * * * *', runsAtStartup: true },
  { runJob: reconcileRefunds, pattern: '41 9 * * *', runsAtStartup: false },
];

/** Returns a function that stops the jobs and waits for the items in progress. */
export function startJobs(dependencies: Omit<JobContext, 'signal'>): () => Promise<void> {
  const abortController = new AbortController();
  const context: JobContext = { ...dependencies, signal: abortController.signal };
  const latestRuns = new Map<string, Promise<void>>();

  const crons = JOBS.map(({ runJob, pattern, runsAtStartup }) => {
    const cron = new Cron(pattern, { timezone: 'UTC', protect: true }, () => {
      const run = runJob(context).catch((error: unknown) => {
        context.logger.error({ err: error }, `job ${runJob.name} failed`);
      });
      latestRuns.set(runJob.name, run);
      return run;
    });
    if (runsAtStartup) void cron.trigger();
    return cron;
  });

  return async () => {
    abortController.abort();
    for (const cron of crons) cron.stop();
    await Promise.all(latestRuns.values());
  };
}
