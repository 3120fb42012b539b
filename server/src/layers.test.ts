import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { ESLint } from 'eslint';
import { groupBy, mapValues, pickBy, uniq } from 'lodash-es';
import { expect, it } from 'vitest';

import { serverLayers } from '../layers.js';

const SOURCE = import.meta.dirname;
const WRITE = /(?:insertInto|updateTable|deleteFrom)\(\s*'(\w+)'|insertRows\(\s*\w+,\s*'(\w+)'/g;

it.each([
  ['features/clients/any.ts', '../bookings/book', 1],
  ['features/bookings/any.ts', '../../workflows/terms', 1],
  ['features/signups/any.ts', '../../pages/frame/send', 1],
  ['workflows/any.ts', '../routes', 1],
  ['db/any.ts', '../features/clients/clients', 1],
  ['features/bookings/any.ts', '../clients/clients', 0],
  ['routes/any.ts', '../workflows/terms', 0],
])('lint gives %s importing %s %i errors', async (file, imported, errorCount) => {
  const eslint = new ESLint({ overrideConfigFile: true, overrideConfig: serverLayers });
  const results = await eslint.lintText(`import '${imported}';`, { filePath: join(SOURCE, file) });
  expect(results).toMatchObject([{ errorCount }]);
});

it('writes each table from one feature, and from nowhere above the features', () => {
  const writes = readdirSync(SOURCE, { recursive: true, encoding: 'utf8' })
    .filter((file) => /\.tsx?$/.test(file) && !/\.test\.|^db\/|testing\//.test(file))
    .flatMap((file) =>
      [...readFileSync(join(SOURCE, file), 'utf8').matchAll(WRITE)].map((found) => ({
        table: found[1] ?? found[2],
        writer: file.split('/', 2).join('/'),
      })),
    );
  const writers = mapValues(groupBy(writes, 'table'), (each) =>
    uniq(each.map(({ writer }) => writer)),
  );
  expect(writers.bookings).toEqual(['features/bookings']);
  expect(pickBy(writers, (each) => each.length > 1 || !each[0]?.startsWith('features/'))).toEqual(
    {},
  );
});
