import { join } from 'node:path';
import { config } from 'dotenv';
import { OperatorError } from '../settings/operator-error';

/** Adds server/.env to the environment, which wins over it, and runs an entry point. */
export async function runProgram(
  entryFolder: string,
  main: () => Promise<unknown>,
): Promise<void> {
  config({ path: join(entryFolder, '../.env'), quiet: true });
  try {
    await main();
  } catch (error) {
    console.error(error instanceof OperatorError ? error.message : error);
    process.exit(1);
  }
}
