import { clientApi, contactApi, type SheetPreview } from '@studio/core';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';

import { failure, fakeServer, onePage } from '../../testing/fake-server';
import { renderScreen } from '../../testing/render';
import { aClient } from '../../testing/samples';
import { ContactImporter } from './ContactImporter';

const mockDeleted: string[] = [];
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri: string) => ({ exists: true, delete: () => mockDeleted.push(uri) })),
}));

const PICKED = { uri: 'file:///cache/1.csv', name: 'Clients.csv', mimeType: 'text/csv', size: 90 };
const amy = { first_name: 'Amy', last_name: '', phone: null, email: null, tags: [], notes: 'Knee' };
const fine = { problems: [], duplicate: false, matches: null };
const PREVIEW: SheetPreview = {
  sheet: '',
  sheets: [''],
  columns: [
    { heading: 'Name', example: 'Amy', use: 'name' },
    { heading: 'Injuries', example: 'Knee', use: 'skip' },
  ],
  rows: [
    { ...amy, ...fine },
    { ...amy, ...fine, first_name: 'Ben', duplicate: true, matches: 'Ben Brook' },
  ],
};

async function pick(file: object | null, answer: () => SheetPreview): Promise<unknown[][]> {
  mockDeleted.length = 0;
  jest.mocked(getDocumentAsync).mockResolvedValue({ assets: file && [file] } as never);
  const server = fakeServer();
  server.on(clientApi.list, () => onePage([]));
  const sent = [
    server.on(contactApi.previewFile, answer),
    server.on(contactApi.import, () => ({ items: [aClient()], flagged: [] })),
  ];
  await renderScreen(<ContactImporter />);
  fireEvent.press(await screen.findByRole('button', { name: 'Import Excel or CSV' }));
  return sent;
}

it('uploads the picked file, takes corrected columns, and imports the ticked rows', async () => {
  const append = jest.spyOn(FormData.prototype, 'append');
  const [previews, imports] = await pick(PICKED, () => PREVIEW);
  await screen.findByRole('checkbox', { name: /Ben.*Matches Ben Brook/s, checked: false });
  expect(append).toHaveBeenCalledWith('file', {
    uri: PICKED.uri,
    name: 'Clients.csv',
    type: 'text/csv',
  });

  for (const label of ['1 of 2 columns', 'Leave out', 'Notes', 'Use these columns'])
    fireEvent.press(await screen.findByText(label));
  await waitFor(() => expect(previews?.[1]).toMatchObject({ query: { columns: 'name,notes' } }));

  fireEvent.press(await screen.findByRole('button', { name: 'Import 1 client' }));
  await screen.findByText('1 client added');
  expect(imports).toMatchObject([{ body: { contacts: [amy] } }]);
  screen.unmount();
  expect(mockDeleted).toEqual([PICKED.uri]);
});

it("shows the server's reason for refusing a file, and deletes the copy", async () => {
  await pick(PICKED, () => {
    throw failure.refusal(422, { code: 'invalid', message: '', fields: { file: 'It is empty.' } });
  });
  expect(await screen.findByText('It is empty.')).toBeTruthy();
  expect(mockDeleted).toEqual([PICKED.uri]);
});

it('sends nothing that is over the limit', async () => {
  const [previews] = await pick({ ...PICKED, size: 6 * 2 ** 20 }, () => PREVIEW);
  expect(await screen.findByText(/at most 5 MB/)).toBeTruthy();
  expect(previews).toEqual([]);
});

it('does nothing when she backs out of the picker', async () => {
  const [previews] = await pick(null, () => PREVIEW);
  expect(await screen.findByRole('button', { name: 'Import Excel or CSV' })).toBeTruthy();
  expect(previews).toEqual([]);
});
