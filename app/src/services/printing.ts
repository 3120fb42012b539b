import { printAsync } from 'expo-print';

/** iOS rejects with this when the print dialog is closed without printing. */
const CLOSED = 'ERR_PRINT_INCOMPLETE';

export async function printHtml(html: string): Promise<void> {
  try {
    await printAsync({ html });
  } catch (error) {
    if (!(error instanceof Error && 'code' in error && error.code === CLOSED)) throw error;
  }
}
