import { Command } from 'commander';
import { afterRestore } from './cli/after-restore';
import { createOrg } from './cli/create-org';
import { verify } from './cli/verify';
import { runProgram } from './runtime/run-program';

const program = new Command('npm run admin --')
  .description(
    "Doorproof's commands for the operator. They read the server's settings.",
  )
  .addCommand(createOrg)
  .addCommand(verify)
  .addCommand(afterRestore);

await runProgram(import.meta.dirname, () => program.parseAsync());
