import { clientApi } from '@studio/core';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';

import { fakeServer } from '../../testing/fake-server';
import { renderScreen } from '../../testing/render';
import { ExportRow } from './ExportRow';

const mockWrite = jest.fn();
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache' },
  File: jest.fn((folder: string, name: string) => ({
    uri: `${folder}/${name}`,
    create: jest.fn(),
    write: mockWrite,
  })),
}));

it('writes the zip byte for byte, and opens the share sheet', async () => {
  const zip = new Uint8Array([0x50, 0x4b, 0, 255]);
  fakeServer().on(clientApi.exportAll, () => zip.buffer);
  await renderScreen(<ExportRow />);
  fireEvent.press(screen.getByRole('button', { name: /Export everything/ }));

  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/^cache\/studio-.*\.zip$/), {
      mimeType: 'application/zip',
    }),
  );
  expect(mockWrite).toHaveBeenCalledWith(zip, expect.anything());
});
