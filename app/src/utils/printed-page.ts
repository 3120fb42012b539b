import escape from 'lodash/escape';

const STYLE = `
  @page { margin: 18mm }
  body { font: 11pt/1.4 system-ui, sans-serif; color: #111; margin: 24px }
  h1 { font-size: 20pt; margin: 0 }
  p { color: #555; margin: 2pt 0 0 }
  table { width: 100%; margin-top: 20pt; border-collapse: collapse }
  caption { font-size: 13pt; font-weight: 600; text-align: left; padding-bottom: 4pt }
  tr { border-top: 1px solid #ccc; break-inside: avoid }
  th { font-weight: 400; text-align: left; padding: 4pt 0; overflow-wrap: anywhere }
  td { text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums }`;

export interface PrintedTable {
  title: string;
  lines: { label: string; value: string }[];
}

/** A page of captioned tables, for the printer. Empty tables are left out. */
export function printedPage(title: string, byline: string, tables: PrintedTable[]): string {
  const body = tables
    .filter(({ lines }) => lines.length > 0)
    .map((table) => {
      const rows = table.lines.map(
        ({ label, value }) =>
          `<tr><th scope="row">${escape(label)}</th><td>${escape(value)}</td></tr>`,
      );
      return `<table><caption>${escape(table.title)}</caption>${rows.join('')}</table>`;
    });
  return `<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><title>${escape(title)}</title><style>${STYLE}</style></head>
<body><h1>${escape(title)}</h1><p>${escape(byline)}</p>${body.join('')}</body>
</html>`;
}
