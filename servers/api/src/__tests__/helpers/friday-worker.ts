// The production worker, with its clock at Friday 10:30 in Vienna.
import { createProductionDependencies } from '../../dependencies';
import { startWorker } from '../../jobs/job-runner';
import { createTestClock } from './test-clock';

await startWorker({
  ...createProductionDependencies(process.env),
  clock: createTestClock('2027-02-05T09:30:00Z'),
});
