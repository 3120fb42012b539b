// Runs the server's tests on TEST_DATABASE_URL, or else on a throwaway cluster.
import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { startPostgres } from '../testing/postgres';

const given = process.env.TEST_DATABASE_URL;
const cluster = given ? undefined : await startPostgres();
try {
  const vitest = spawn('vitest', ['run', '--project', 'server', ...process.argv.slice(2)], {
    env: { ...process.env, NODE_ENV: 'test', TEST_DATABASE_URL: cluster?.url ?? given },
    stdio: 'inherit',
  });
  // Outlive an interruption, to remove the cluster.
  for (const signal of ['SIGINT', 'SIGTERM'] as const)
    process.on(signal, () => vitest.kill(signal));
  await once(vitest, 'exit');
  process.exitCode = vitest.exitCode ?? 1;
} finally {
  await cluster?.remove();
}
