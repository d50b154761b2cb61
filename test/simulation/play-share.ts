import { simulate } from './simulate';

// One process of the long run.
const counts = await simulate(JSON.parse(process.argv[2]));
process.send(counts, () => process.disconnect());
