export interface Sheet {
  name: string;
  /** Every cell as text, without the empty rows. */
  rows: string[][];
}

export interface Job {
  format: 'csv' | 'xlsx';
  bytes: Uint8Array;
  /** Rows past this are left out of each sheet. */
  maxRows: number;
}

export type Outcome =
  { sheets: Sheet[] } | { fault: 'unreadable' | 'too_large' } | { fault: 'quotes'; row: number };

export const MAX_UNPACKED_BYTES = 25 * 1024 * 1024;
export const MAX_COLUMNS = 200;
