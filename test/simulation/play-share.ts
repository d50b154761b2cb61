import { simulate } from './simulate';

// One process of the long run. Its databases are thrown away, so no commit waits for the disk.
process.env.PGOPTIONS = '-c synchronous_commit=off';
const counts = await simulate(JSON.parse(process.argv[2]));
process.send(counts, () => process.disconnect());
