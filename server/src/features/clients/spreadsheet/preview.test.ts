import { clientApi, contactApi } from '@studio/core';
import { strToU8, unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { times } from 'lodash-es';
import { describe, expect, it } from 'vitest';
import writeWorkbook from 'write-excel-file/node';

import { addClient, useTestServer } from '../../../testing';
import { previewFile } from '../../../testing/spreadsheets';

const server = await useTestServer();
const caller = { url: server.url, token: (await server.signUp()).token };
const XLSX = { name: 'clients.xlsx' };

const CLEAN = `First name,Last name,Phone,Email,Tags
Zoë,O’Brien,07700 900123,zoe@example.com,Pilates
Renée,van der Berg,07700 900456,,
`;
const blank = { notes: '', problems: [], duplicate: false, matches: null };
const PEOPLE = [
  {
    ...blank,
    first_name: 'Zoë',
    last_name: 'O’Brien',
    phone: '+447700900123',
    email: 'zoe@example.com',
    tags: ['Pilates'],
  },
  {
    ...blank,
    first_name: 'Renée',
    last_name: 'van der Berg',
    phone: '+447700900456',
    email: null,
    tags: [],
  },
];

function workbook(sheets: Record<string, (string | number | null)[][]>): Promise<Buffer> {
  return writeWorkbook(Object.entries(sheets).map(([sheet, data]) => ({ sheet, data }))).toBuffer();
}

async function workbookWithSheet(xml: string): Promise<Uint8Array> {
  const parts = unzipSync(await workbook({ Clients: [['Name']] }));
  return zipSync({ ...parts, 'xl/worksheets/sheet1.xml': strToU8(xml) }, { level: 1 });
}

describe('a file as people save it gives the rows of a clean one', () => {
  it.each<[string, string | Uint8Array]>([
    ['clean', CLEAN],
    ['CSV UTF-8', `\uFEFF${CLEAN.replaceAll('\n', '\r\n')}`],
    ['mixed line ends', CLEAN.replace('\n', '\r\n')],
    ['a code page and semicolons', iconv.encode(CLEAN.replaceAll(',', ';'), 'windows-1252')],
    ['Unicode text', iconv.encode(CLEAN.replaceAll(',', '\t'), 'utf16')],
    [
      'a title, empty rows and totals',
      `My clients\n\n${CLEAN.replace('Renée', ',,,,\n\nRenée')}Total records: 2\n`,
    ],
    [
      'one Name column, and numbers as numbers',
      'CLIENT NAME,mobile no.,E-mail Address,TAGS,Emergency phone\n' +
        '"O’Brien, Zoë",7700900123,ZOE@example.com,"""Pilates""",07700 900999\n' +
        'Mrs Renée  van der Berg,4.47700900456E+11,n/a,,\n',
    ],
    [
      'Google Contacts',
      'Name,Given Name,Family Name,Labels,E-mail 1 - Label,E-mail 1 - Value,Phone 1 - Value\n' +
        'Zoë O’Brien,Zoë,O’Brien,Pilates ::: * myContacts,Home,zoe@example.com,+44 7700 900123 ::: 07700900123\n' +
        'Renée van der Berg,Renée,van der Berg,* myContacts,,,07700 900456\n',
    ],
  ])('%s', async (_how, content) => {
    expect((await previewFile(caller, content)).rows).toEqual(PEOPLE);
  });

  it('a workbook that opens on a cover sheet', async () => {
    const file = await workbook({
      Cover: [['Spring term']],
      Monday: [
        [null, 'Monday class'],
        [null, 'Name', 'Surname', 'Tel', 'Email', 'Group', 'Paid'],
        [null, 'Zoë', 'O’Brien', 7700900123, 'zoe@example.com', 'Pilates', 84],
        [null, 'Renée', 'van der Berg', 447700900456, null, null, 84],
        ['Total', 2, null, null, null, null, 168],
      ],
      Friday: [['Name'], ['Ada Lee']],
    });
    expect(await previewFile(caller, file, XLSX)).toMatchObject({
      rows: PEOPLE,
      sheet: 'Monday',
      sheets: ['Cover', 'Monday', 'Friday'],
    });
    const friday = await previewFile(caller, file, { ...XLSX, query: 'sheet=Friday' });
    expect(friday.rows).toMatchObject([{ first_name: 'Ada', last_name: 'Lee' }]);
  });
});

it.each([
  ['Name\nAmy Adams\nBrook, Ben', {}],
  ['Name\nAdams, Amy\nBrook, Ben', {}],
  ['Name,Notes\nAmy Adams,\nBen Brook,Knee, left side', { notes: 'Knee, left side' }],
  ['Name\nAmy Adams\nBen Brook,07700 900124', { phone: '+447700900124' }],
  ['Name,Class\nAmy Adams,Mat\nBen Brook,Mat, Flow', { tags: ['Mat', 'Flow'] }],
  ['My clients\nName;Phone\nAmy Adams;\nBen Brook;07700 900124', { phone: '+447700900124' }],
  ['Spring, 2027\nName;Paid\nAdams, Amy;8,50\nBrook, Ben;8,50', {}],
])('reads all of a narrow file that was typed: %j', async (file, more) => {
  expect((await previewFile(caller, file)).rows).toMatchObject([
    { first_name: 'Amy', last_name: 'Adams' },
    { first_name: 'Ben', last_name: 'Brook', ...more },
  ]);
});

it('names what is wrong with a row, and keeps what it cannot use', async () => {
  const { rows } = await previewFile(
    caller,
    `Name,Home phone,Mobile,Email
Amy,,4.477E+11,amy@
Ben,,07700 90012,
Cara,020 7946 0018,07700 900123,
Dev,,353851234567,
,,,ella@example.com`,
  );
  expect(rows).toMatchObject([
    {
      phone: null,
      notes: 'Phone: 4.477E+11\nEmail: amy@',
      problems: [expect.stringContaining('digits are lost'), expect.stringContaining('"amy@"')],
    },
    { phone: '+44770090012', problems: [expect.stringContaining('too short')] },
    { phone: '+447700900123', notes: 'Phone: 020 7946 0018', problems: [] },
    { phone: '+353851234567', problems: [expect.stringContaining('has no +')] },
    { first_name: '', problems: ['This row has no name.'] },
  ]);
});

it('flags repeats of clients and of earlier rows, saves nothing, and grants no consent', async () => {
  const { api, token } = await server.signUp();
  await addClient(api, { first_name: 'Amy', last_name: 'Adams' });
  await addClient(api, { first_name: 'Ben', phone: '07700 900123' });
  const { rows } = await previewFile(
    { url: server.url, token },
    `Name,Phone,Tags,Notes,SMS consent
amy adams,07700 900001,,,yes
Benjamin,+447700900123,,,yes
Cara Clark,07700 900002,"Mat; Monday","Knee\nand hip",yes
Cara Clark,07700 900003,,,yes
C Clark,07700 900002,,,yes`,
  );
  expect(rows.map(({ matches }) => matches)).toEqual([
    'Amy Adams',
    'Ben',
    null,
    null,
    'Cara Clark',
  ]);
  expect((await api(clientApi.list, { query: {} })).items).toHaveLength(2);

  const contacts = rows.filter(({ duplicate }) => !duplicate);
  expect((await api(contactApi.import, { body: { contacts } })).items).toMatchObject([
    { tags: ['Mat', 'Monday'], notes: 'Knee\nand hip', sms_opt_in: false },
    { phone: '+447700900003' },
  ]);
});

it('lets the caller say what the columns of a file with no headings hold', async () => {
  const file = 'Amy Adams,07700 900123,amy@example.com\nBen Brook,07700 900124,ben@example.com';
  await expect(previewFile(caller, file)).rejects.toMatchObject({
    fields: { file: expect.stringContaining('No column of names') },
  });
  const { columns } = await previewFile(caller, file, { query: 'unnamed=true' });
  expect(columns.map(({ use }) => use)).toEqual(['skip', 'phone', 'email']);
  expect((await previewFile(caller, file, { query: 'columns=name,phone' })).rows).toMatchObject([
    { last_name: 'Adams', phone: '+447700900123', email: null },
    { last_name: 'Brook' },
  ]);
});

it.each([
  ['clients.csv', '', 'empty'],
  ['clients.csv', 'Name,Notes\nAmy,"knee\nBen,hip', 'Row 2 has a quotation mark'],
  ['clients.xlsx', 'Name\nAmy', 'could not be read'],
  ['clients.numbers', 'PK', 'Save it as .xlsx or CSV'],
])('refuses %s holding %j', async (name, content, cause) => {
  await expect(previewFile(caller, content, { name })).rejects.toMatchObject({
    status: 422,
    fields: { file: expect.stringContaining(cause) },
  });
});

describe('limits', () => {
  const list = (count: number): string =>
    ['Name,Email', ...times(count, (n) => `Client ${n},${n}@example.com`), 'Total,'].join('\n');

  it('takes 5,000 rows, and refuses one more or over 5 MB', async () => {
    expect((await previewFile(caller, list(5000))).rows).toHaveLength(5000);
    await expect(previewFile(caller, list(5001))).rejects.toMatchObject({
      status: 413,
      limit: 5000,
    });
    await expect(previewFile(caller, 'x'.repeat(5 * 2 ** 20 + 1))).rejects.toMatchObject({
      status: 413,
    });
  });

  it.each([
    ['unpacks to a huge one', ' '.repeat(26 * 2 ** 20)],
    [
      'has a cell in its far corner',
      '<worksheet><sheetData><row r="90000"><c r="XFD90000"><v>1</v></c></row></sheetData></worksheet>',
    ],
  ])(
    'refuses a small file that %s',
    async (_what, xml) => {
      await expect(previewFile(caller, await workbookWithSheet(xml), XLSX)).rejects.toMatchObject({
        status: 413,
      });
    },
    60_000,
  );
});
