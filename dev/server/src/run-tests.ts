import { spawnSync } from 'node:child_process';
import { exitWith } from '@overline/server/failures';
import { findCluster } from './launch/cluster.ts';

// Finds PostgreSQL once, so that a missing server is one sentence and not a failure in each test.
const env = { ...process.env, DATABASE_URL: await findCluster().catch(exitWith) };

for (const suite of ['core', 'server', 'mobile', 'dev', 'e2e']) {
  const { status } = spawnSync(`npm run test:${suite}`, { env, shell: true, stdio: 'inherit' });
  if (status !== 0) process.exit(1);
}
