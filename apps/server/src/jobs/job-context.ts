import type { AppContext } from '../app-context';

export interface JobContext extends Pick<AppContext, 'config' | 'database' | 'clock' | 'purchaseVerifier'> {
  logger: { error(details: object, message: string): void };
  /** Aborted at shutdown. Every job resumes from the database on its next run. */
  signal: AbortSignal;
}

/** Logs a failing item and continues with the next one. */
export async function processEachItem<Item>(
  { logger, signal }: JobContext,
  items: Item[],
  processItem: (item: Item) => Promise<void>,
  describeFailure: (item: Item) => string,
): Promise<void> {
  for (const item of items) {
    if (signal.aborted) return;
    try {
      await processItem(item);
    } catch (error) {
      logger.error({ err: error }, describeFailure(item));
    }
  }
}
