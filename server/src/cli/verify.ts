import { Command } from 'commander';
import type { Container } from '../container';
import { verifyEveryCase } from '../services/audit/verify-cases';
import { progressPrinter } from './progress';
import { withContainer } from './with-container';

async function reportDamage(container: Container): Promise<void> {
  const showProgress = progressPrinter();
  const tally = { sound: 0, damaged: 0 };
  for await (const { id, reference, damage, checked, total } of verifyEveryCase(
    container,
  )) {
    damage.forEach(finding => console.log(`${reference} (${id}): ${finding}`));
    tally[damage.length > 0 ? 'damaged' : 'sound']++;
    showProgress(`Checked ${checked} of ${total} cases`);
  }
  console.log(`Cases checked: ${tally.sound} sound, ${tally.damaged} damaged.`);
  process.exitCode = tally.damaged > 0 ? 1 : 0;
}

export const verify = new Command('verify')
  .description(
    'check every stored file and history; exits 1 if any case is damaged',
  )
  .action(() => withContainer(reportDamage));
