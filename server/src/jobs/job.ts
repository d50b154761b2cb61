import type { Container } from '../container';
import type { JobName, JobPayloads } from './enqueue';

/** A job that throws is tried again, ever more slowly, for about four days. */
export type Job<Name extends JobName> = (
  container: Container,
  payload: JobPayloads[Name],
) => Promise<void>;
