import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect, it, onTestFinished } from 'vitest';

import { addClients } from '../features/clients/clients';
import { START } from '../testing';
import { openStudio } from '../workflows/studio';
import { sqliteEngine } from './sqlite';
import { openStore } from './store';

it('moves a write from the log into the file soon after, with nothing more asked', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'checkpoint-'));
  const [file, clock] = [join(folder, 'studio.db'), () => START];
  const store = await openStore(sqliteEngine(file), clock);
  onTestFinished(async () => {
    await store.close();
    rmSync(folder, { recursive: true });
  });
  const { id } = await openStudio({ store, clock }, 'jo@example.com');

  for (const first_name of ['Zebedee', 'Quillfeather']) {
    await store.write(id, (scope) => addClients(scope, [{ first_name }]));
    await expect.poll(() => readFileSync(file).includes(first_name)).toBe(true);
  }
});
