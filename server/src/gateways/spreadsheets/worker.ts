import { parentPort, workerData } from 'node:worker_threads';

import maxBy from 'lodash-es/maxBy';

import { type Job, MAX_COLUMNS, MAX_UNPACKED_BYTES, type Outcome, type Sheet } from './protocol';

/** A tie goes to the first, and commas are the likeliest to be part of a cell. */
const DELIMITERS = ['\t', ';', '|', ','];
const SAMPLED_ROWS = 100;

/** Excel counts a formatted cell as used, so rows and columns can run on long after the data. */
function filled(rows: string[][], { maxRows }: Job): Sheet['rows'] {
  return rows
    .filter((row) => row.some((cell) => cell.trim() !== ''))
    .slice(0, maxRows)
    .map((row) => row.slice(0, MAX_COLUMNS));
}

async function readCsv(job: Job): Promise<Outcome> {
  const [{ default: chardet }, { default: iconv }, { default: papa }] = await Promise.all([
    import('chardet'),
    import('iconv-lite'),
    import('papaparse'),
  ]);
  const text = iconv.decode(Buffer.from(job.bytes), chardet.detect(job.bytes) ?? 'utf-8');
  if (text.includes('\0')) return { fault: 'unreadable' };
  const lines = text.replace(/\r\n?/g, '\n');
  // The library's own guess goes by cells per row, which a title above the table spoils.
  const rowsSplitBy = (delimiter: string): number =>
    papa
      .parse<string[]>(lines, { delimiter, preview: SAMPLED_ROWS })
      .data.filter((row) => row.length > 1).length;
  const { data, errors } = papa.parse<string[]>(lines, {
    delimiter: maxBy(DELIMITERS, rowsSplitBy),
    skipEmptyLines: true,
  });
  const broken = errors.find(({ type }) => type === 'Quotes');
  if (broken) return { fault: 'quotes', row: (broken.row ?? 0) + 1 };
  return { sheets: [{ name: '', rows: filled(data, job) }] };
}

function cellText(cell: string | number | boolean | Date | null): string {
  if (cell instanceof Date) return cell.toJSON().replace('T00:00:00.000Z', '');
  return String(cell ?? '');
}

async function readXlsx(job: Job): Promise<Outcome> {
  const [{ unzipSync }, { default: readWorkbook }] = await Promise.all([
    import('fflate'),
    import('read-excel-file/universal'),
  ]);
  // Nothing is unpacked here, and the reader keeps no more of a part than its stated size.
  let unpacked = 0;
  unzipSync(job.bytes, {
    filter: ({ originalSize }) => {
      unpacked += originalSize;
      return false;
    },
  });
  if (unpacked > MAX_UNPACKED_BYTES) return { fault: 'too_large' };
  const workbook = await readWorkbook(new Uint8Array(job.bytes).buffer);
  return {
    sheets: workbook.map(({ sheet, data }) => ({
      name: sheet,
      rows: filled(
        data.map((row) => row.map(cellText)),
        job,
      ),
    })),
  };
}

const job = workerData as Job;
const read = job.format === 'xlsx' ? readXlsx : readCsv;
parentPort?.postMessage(await read(job).catch((): Outcome => ({ fault: 'unreadable' })));
