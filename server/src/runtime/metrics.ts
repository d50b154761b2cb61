import { createServer } from 'node:http';
import { MINUTE_MS } from '@doorproof/domain';
import express from 'express';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import { Gauge, Registry } from 'prom-client';
import type { Db } from '../db/database';
import { blame } from '../settings/operator-error';
import { listen, type Stop } from './listen';

interface QueueRow {
  job: string;
  state: string;
  count: number;
  waitedS: number;
}

const queueRows = sql<QueueRow>`
  select task_identifier as job,
    case when locked_at is not null then 'running'
      when attempts >= max_attempts then 'failed'
      when attempts > 0 then 'retrying'
      else 'waiting' end as state,
    count(*) as count,
    extract(epoch from now() - min(created_at))::float8 as waited_s
  from graphile_worker.jobs group by 1, 2`;

// Past 256 MB of rows, which is about a million files, a sample stands for them all.
const sampledPercent = sql`least(100, 100 * 2 ^ 28 / (pg_relation_size('attachments') + 1))`;
const storedBytes = sql<{ bytes: number | null }>`
  select round(sum(received_bytes) * 100 / ${sampledPercent}) as bytes
  from attachments tablesample system (${sampledPercent}) repeatable (0)`;

/** What holds for the whole installation, and is therefore read from the database. */
function installationMetrics(db: Db): () => Promise<string> {
  const registry = new Registry();
  const gauge = (name: string, help: string, labelNames: string[] = []) =>
    new Gauge({ name, help, labelNames, registers: [registry] });
  const jobs = gauge('doorproof_jobs', 'Jobs in the queue', ['job', 'state']);
  const oldest = gauge(
    'doorproof_oldest_job_seconds',
    'Age of the oldest job',
    ['job', 'state'],
  );
  const stored = gauge(
    'doorproof_stored_bytes',
    'Bytes of photos and documents held',
  );

  const sums = new LRUCache<'bytes', number>({
    max: 1,
    ttl: 5 * MINUTE_MS,
    fetchMethod: async () =>
      (await storedBytes.execute(db)).rows[0]?.bytes ?? 0,
  });

  return async () => {
    stored.set(await sums.forceFetch('bytes'));
    const { rows } = await queueRows.execute(db);
    jobs.reset();
    oldest.reset();
    for (const { count, waitedS, ...labels } of rows) {
      jobs.set(labels, count);
      oldest.set(labels, waitedS);
    }
    return registry.metrics();
  };
}

/** Serves /metrics on a port of its own, which the public can't reach by way of the API's. */
export function serveMetrics(
  db: Db,
  { host, port }: { host: string; port: number },
  processMetrics: () => Promise<string>,
): Promise<Stop> {
  const sources = [processMetrics, installationMetrics(db)];
  const app = express().get('/metrics', async (_request, response) => {
    // Error counts matter most when the database is down, so one source's failure hides no other.
    const texts = await Promise.all(
      sources.map(read => read().catch(() => '')),
    );
    response.type(Registry.PROMETHEUS_CONTENT_TYPE).send(texts.join('\n'));
  });
  return listen(createServer(app), host, port).catch(
    blame('METRICS_HOST and METRICS_PORT cannot be listened on'),
  );
}
