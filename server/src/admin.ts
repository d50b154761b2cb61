import { Command } from 'commander';
import { afterRestore } from './cli/after-restore';
import { createOrg } from './cli/create-org';
import {
  importPlacesCommand,
  importPostcodesCommand,
} from './cli/import-region';
import { verify } from './cli/verify';
import { runProgram } from './runtime/run-program';

const program = new Command('npm run admin --')
  .description(
    "Doorproof's commands for the operator. They read the server's settings.",
  )
  .addCommand(createOrg)
  .addCommand(importPlacesCommand)
  .addCommand(importPostcodesCommand)
  .addCommand(verify)
  .addCommand(afterRestore);

await runProgram(import.meta.dirname, () => program.parseAsync());
