import { fullName } from '@studio/core';
import { strToU8, Zip, ZipDeflate } from 'fflate';

import { spreadsheetCsv } from '../../csv';
import type { Scope } from '../../db/store';
import { clientSheets } from './client-sheets';
import type { Cell, Lookups } from './sheet';
import { studioSheets } from './studio-sheets';
import { othersFirst } from '../../steps';

async function lookupsFor(scope: Scope): Promise<Lookups> {
  const clients = await scope.db
    .selectFrom('clients')
    .select(['id', 'first_name', 'last_name'])
    .orderBy('sort_name')
    .orderBy('id')
    .execute();
  const terms = await scope.db
    .selectFrom('terms')
    .select(['id', 'name'])
    .orderBy('start_date')
    .execute();
  return {
    scope,
    clientNames: new Map(clients.map((each) => [each.id, fullName(each) || 'Deleted client'])),
    termNames: new Map(terms.map(({ id, name }) => [id, name])),
  };
}

function written(cell: Cell): string {
  if (typeof cell === 'boolean') return cell ? 'yes' : 'no';
  return String(cell ?? '');
}

/** A zip with one CSV for each kind of record. Other requests get a turn after every step. */
export async function* studioArchive(scope: Scope): AsyncIterable<Uint8Array> {
  const lookups = await lookupsFor(scope);
  const packed: Uint8Array[] = [];
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    packed.push(bytes);
  });
  for (const { name, headings, steps } of [...clientSheets, ...studioSheets]) {
    const file = new ZipDeflate(`${name}.csv`, { level: 3 });
    zip.add(file);
    file.push(strToU8(spreadsheetCsv([headings])));
    for await (const rows of steps(lookups)) {
      const text = rows.map((row) => row.map(written));
      if (text.length > 0) file.push(strToU8(spreadsheetCsv(text, { continued: true })));
      yield* packed.splice(0);
      await othersFirst();
    }
    file.push(new Uint8Array(), true);
  }
  zip.end();
  yield* packed;
}
