import { File } from 'expo-file-system';
import { getCalendars, getLocales } from 'expo-localization';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { printHtml } from './printing';
import { phoneRegion } from './region';
import { shareFile, shareText } from './sharing';

const mockWrite = jest.fn();

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));
jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((folder: string, name: string) => ({
    uri: `${folder}/${name}`,
    create: jest.fn(),
    write: mockWrite,
  })),
}));

test("a link goes through React Native's share sheet", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  await shareText('https://example.com/f/intake');
  expect(share).toHaveBeenCalledWith({ message: 'https://example.com/f/intake' });
});

test('a file is written to the cache under a safe name, then shared', async () => {
  await shareFile({
    name: 'Mums / tots.png',
    mimeType: 'image/png',
    content: 'AAAA',
    encoding: 'base64',
  });
  expect(File).toHaveBeenCalledWith('file:///cache', 'Mums-tots.png');
  expect(mockWrite).toHaveBeenCalledWith('AAAA', { encoding: 'base64' });
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/Mums-tots.png', { mimeType: 'image/png' });
});

test('closing the print dialog is no failure, but a printer fault is', async () => {
  jest
    .mocked(printAsync)
    .mockRejectedValueOnce(Object.assign(new Error('Closed'), { code: 'ERR_PRINT_INCOMPLETE' }))
    .mockRejectedValueOnce(new Error('Jammed'));
  await expect(printHtml('<p>Revenue</p>')).resolves.toBeUndefined();
  await expect(printHtml('<p>Revenue</p>')).rejects.toThrow('Jammed');
  expect(jest.mocked(printAsync).mock.lastCall?.[0].margins).toMatchObject({ top: 48, left: 48 });
});

test.each([
  ['a phone', 'Europe/Dublin', 'IE', 'EUR', 'Europe/Dublin IE EUR'],
  ['a phone abroad', 'Europe/Madrid', 'GB', 'GBP', 'Europe/Madrid GB GBP'],
  ['an American-English browser in London', 'Europe/London', 'US', null, 'Europe/London GB GBP'],
  ['a browser in Berlin', 'Europe/Berlin', 'US', null, 'Europe/Berlin DE EUR'],
  ['a browser in Stockholm', 'Europe/Stockholm', null, null, 'Europe/Stockholm SE SEK'],
  ['a browser that tells nothing', null, null, null, 'UTC GB GBP'],
])('the region of %s', (_name, timeZone, regionCode, currencyCode, expected) => {
  (getCalendars as jest.Mock).mockReturnValue([{ timeZone }]);
  (getLocales as jest.Mock).mockReturnValue([{ regionCode, currencyCode }]);
  expect(Object.values(phoneRegion()).join(' ')).toBe(expected);
});
