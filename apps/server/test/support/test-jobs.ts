import type { JobContext } from '../../src/jobs/job-context';
import type { TestServer } from './test-server';

export function runJob(server: TestServer, job: (context: JobContext) => Promise<void>) {
  return job({ ...server, logger: server.app.log, signal: new AbortController().signal });
}
