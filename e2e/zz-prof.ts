import { Session } from 'node:inspector/promises';
import { existsSync, cpSync, rmSync } from 'node:fs';
import { addDays } from '@studio/core';
import { seedStudios, TEN_TIMES } from '../bench/seed-studio';
import { engineFrom, openStore } from '../server/src/db/store';
import { readSettings } from '../server/src/settings';
import { copyTerm } from '../server/src/workflows/terms';
import { paymentsCsv } from '../server/src/features/revenue/csv';
import Database from 'better-sqlite3';
if (!existsSync('/tmp/big')) await seedStudios({ DATA_DIR: '/tmp/big' }, [TEN_TIMES]);
rmSync('/tmp/big2', { recursive: true, force: true });
cpSync('/tmp/big', '/tmp/big2', { recursive: true });
const times = new Map<string, [number, number]>();
const proto = Object.getPrototypeOf(new Database(':memory:').prepare('select 1'));
const cpu = () => {
  const u = process.cpuUsage();
  return (u.user + u.system) / 1000;
};
for (const m of ['all', 'run']) {
  const o = proto[m];
  proto[m] = function (...a: any[]) {
    const t = cpu();
    const r = o.apply(this, a);
    const k = this.source.slice(0, 130);
    const e = times.get(k) ?? [0, 0];
    times.set(k, [e[0] + cpu() - t, e[1] + 1]);
    return r;
  };
}
const store = await openStore(
  engineFrom(readSettings({ DATA_DIR: '/tmp/big2' }), console.error),
  () => new Date().toISOString(),
);
const studio = await store.shared.selectFrom('studios').selectAll().executeTakeFirstOrThrow();
const term = await store.shared
  .selectFrom('terms')
  .selectAll()
  .orderBy('end_date', 'desc')
  .executeTakeFirstOrThrow();
const client_ids = (await store.shared.selectFrom('clients').select('id').execute()).map(
  (c) => c.id,
);
async function prof(name: string, f: () => Promise<unknown>) {
  times.clear();
  const s = new Session();
  s.connect();
  await s.post('Profiler.enable');
  await s.post('Profiler.start');
  const t = cpu();
  await f();
  console.log('==', name, cpu() - t);
  const { profile } = await s.post('Profiler.stop');
  const by = new Map<string, number>();
  for (const n of profile.nodes) {
    const k = n.callFrame.functionName + ' ' + n.callFrame.url.split('/').pop();
    by.set(k, (by.get(k) ?? 0) + (n.hitCount ?? 0));
  }
  console.log(
    [...by]
      .sort((a, b) => b[1] - a[1])
      .slice(0, 12)
      .map((x) => x.join(':'))
      .join(' | '),
  );
  for (const [k, v] of [...times].sort((a, b) => b[1][0] - a[1][0]).slice(0, 7))
    console.log(v[0].toFixed(0), v[1], k);
}
await prof('csv', () => paymentsCsv(store.scope(studio), {}));
await prof('copy', () =>
  store.write(studio.id, (s) =>
    copyTerm(s, term.id, {
      name: 'N',
      start_date: addDays(term.end_date, 1),
      end_date: addDays(term.end_date, 91),
      client_ids,
    }),
  ),
);
await store.close();
