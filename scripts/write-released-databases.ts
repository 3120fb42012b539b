// Keeps the sample studio as this version writes it on each engine, for later versions to open.
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { gzipSync } from 'node:zlib';

import { accountApi, clientApi, creditApi, formApi, mcpTokenApi, messageApi } from '@studio/core';

import { version } from '../package.json';
import type { Engine } from '../server/src/db/engine';
import { postgresEngine } from '../server/src/db/postgres';
import { sqliteEngine } from '../server/src/db/sqlite';
import { logToConsole } from '../server/src/log';
import { addSampleStudio, SAMPLE_OWNER } from '../server/src/stand-in/sample-studio';
import { startStandIn } from '../server/src/stand-in/stand-in';
import { apiCaller } from '../testing/api-caller';
import { localReceipt } from '../testing/credits';
import { startPostgres } from '../testing/postgres';
import { publishForm } from '../testing/signups';
import { inProject } from './setup/shell.mjs';

/** Fills the tables that the sample studio leaves empty, and lets its message go out. */
async function useStudio(url: string): Promise<void> {
  const { token } = await apiCaller(url)(accountApi.verify, { body: SAMPLE_OWNER });
  const api = apiCaller(url, token);
  await apiCaller(url, token, { 'idempotency-key': 'first' })(creditApi.redeem, {
    body: localReceipt(),
  });
  await api(mcpTokenApi.create, { body: { label: 'Desk', scopes: ['read'] } });
  const [client] = (await api(clientApi.list, { query: {} })).items;
  const { id } = await publishForm(api);
  await api(formApi.personalLink, { id, body: { client_id: String(client?.id) } });
  while ((await api(messageApi.list, { query: {} })).items.some(({ counts }) => counts.queued > 0))
    await sleep(100);
}

async function fill(engine: Engine): Promise<void> {
  const standIn = await startStandIn({ engine });
  try {
    await addSampleStudio(standIn);
    await useStudio(standIn.url);
  } finally {
    await standIn.app.close();
  }
}

/** Never overwrites: a release's databases do not change. */
function keep(ending: string, content: Buffer | string): void {
  const file = inProject('server/src/db/released', `${version}.${ending}.gz`);
  writeFileSync(file, gzipSync(content, { level: 9 }), { flag: 'wx' });
  console.log(`Wrote ${file}.`);
}

const folder = mkdtempSync(join(tmpdir(), 'studio-release-'));
const postgres = await startPostgres();
try {
  const file = join(folder, 'studio.db');
  await fill(sqliteEngine(file));
  await fill(postgresEngine(postgres.url, logToConsole));
  keep('db', readFileSync(file));
  keep('sql', await postgres.dump());
} finally {
  await postgres.remove();
  rmSync(folder, { recursive: true, force: true });
}
