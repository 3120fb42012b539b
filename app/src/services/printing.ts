import { printAsync } from 'expo-print';

/** iOS rejects with this when the print dialog is closed without printing. */
const CLOSED = 'ERR_PRINT_INCOMPLETE';

/** In points. iOS ignores the page's own margins, and Android ignores these. */
const MARGINS = { top: 48, right: 48, bottom: 48, left: 48 };

export async function printHtml(html: string): Promise<void> {
  try {
    await printAsync({ html, margins: MARGINS });
  } catch (error) {
    if (!(error instanceof Error && 'code' in error && error.code === CLOSED)) throw error;
  }
}
