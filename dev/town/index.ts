export { seededChance } from './chance';
export { generateTown, type Town } from './generate-town';
export { sampleAddresses, type SampleAddress } from './sample-addresses';
export { writeTown } from './write-town';
