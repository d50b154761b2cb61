import { fork } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { MINUTE_MS } from '@doorproof/domain';
import * as z from 'zod';

const count = z.coerce.number().int().positive();
const optionsSchema = z.object({
  schedules: count.default(10_000),
  minutes: z.coerce.number().positive().default(30),
  // Each holds eight of PostgreSQL's connections.
  processes: count.default(Math.min(availableParallelism(), 8)),
  seed: z.coerce
    .number()
    .int()
    .default(randomInt(2 ** 30)),
  path: z.string().optional(),
});

const { values } = parseArgs({
  options: Object.fromEntries(
    optionsSchema.keyof().options.map(name => [name, { type: 'string' }]),
  ),
});
const { schedules, minutes, processes, seed, path } =
  optionsSchema.parse(values);

const shares = path
  ? [{ seed, path, numRuns: 1, endOnFailure: true }]
  : Array.from({ length: processes }, (_, index) => ({
      seed: seed + index,
      numRuns: Math.ceil(schedules / processes),
      interruptAfterTimeLimit: minutes * MINUTE_MS,
    }));

const totals: Record<string, number> = {};

async function playShare(parameters): Promise<boolean> {
  const player = fork(new URL('./play-share.ts', import.meta.url), [
    JSON.stringify(parameters),
  ]);
  player.on('message', counts => {
    for (const [name, amount] of Object.entries(counts)) {
      totals[name] = (totals[name] ?? 0) + amount;
    }
  });
  const [exitCode] = await once(player, 'close');
  return exitCode === 0;
}

console.log(`Playing from seed ${seed}, for ${minutes} minutes at most`);
const passed = (await Promise.all(shares.map(playShare))).every(Boolean);
console.table(totals);
console.log(
  passed
    ? `${totals.schedules} schedules in ${Math.round(process.uptime())} s: no visit lost, doubled or stuck`
    : 'A schedule failed. To play it again: npm run simulate -- --seed SEED --path PATH',
);
process.exitCode = passed ? 0 : 1;
