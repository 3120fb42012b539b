import { clientApi, type Form, formApi, SCAN_SIDE, scanApi, type ScanDraft } from '@studio/core';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

import { discardPhoto } from '../../services/photo-upload';
import { failure, fakeServer, onePage } from '../../testing/fake-server';
import { renderScreen } from '../../testing/render';
import { aClient } from '../../testing/samples';
import { ScanFormScreen } from './ScanFormScreen';

jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('../../services/photo-upload', () => ({
  ...jest.requireActual<object>('../../services/photo-upload'),
  discardPhoto: jest.fn(),
}));

const HEALTH: Form = {
  id: 'health',
  studio_id: 'studio',
  title: 'Health',
  kind: 'intake',
  fields: [],
  slug: 'abc',
  open: true,
  url: 'https://example.com/f/abc',
};
const ANTENATAL: Form = {
  ...HEALTH,
  id: 'antenatal',
  title: 'Antenatal',
  fields: [{ key: 'due', label: 'Due date', type: 'date', required: false }],
};
const KNOWN = aClient({
  first_name: 'Hannah',
  last_name: 'Clarke',
  phone: '+447700900456',
  email: 'old@example.com',
  notes: 'Bad knee',
  email_opt_in: true,
});
const DRAFT: ScanDraft = {
  form_id: ANTENATAL.id,
  fields: {
    first_name: { value: 'Hannah', confidence: 1 },
    last_name: { value: 'Clarke', confidence: 1 },
    phone: { value: '+447700900456', confidence: 1 },
    email: { value: '', confidence: 0 },
    due: { value: '2027-04-03', confidence: 0.4 },
  },
};

const editor = { crop: jest.fn(), resize: jest.fn() };
const replace = jest.fn();

async function openScan(granted = true): Promise<ReturnType<typeof fakeServer>> {
  jest.clearAllMocks();
  const image = { width: 3000, height: 4000, saveAsync: () => Promise.resolve({ uri: 'small' }) };
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted } as never);
  jest.mocked(launchCameraAsync).mockResolvedValue({ assets: [{ uri: 'large' }] } as never);
  jest
    .spyOn(ImageManipulator, 'manipulate')
    .mockReturnValue({ ...editor, renderAsync: () => Promise.resolve(image) } as never);
  const server = fakeServer();
  server.on(formApi.list, () => onePage([HEALTH, ANTENATAL]));
  server.on(clientApi.list, () => onePage([KNOWN]));
  await renderScreen(<ScanFormScreen navigation={{ replace } as never} />);
  return server;
}

function unreadable(): never {
  throw failure.refusal(502, { code: 'scan_failed', message: 'The form could not be read.' });
}

async function pressEach(...labels: string[]): Promise<void> {
  for (const label of labels) fireEvent.press(await screen.findByText(label));
}

it('falls back to the manual form when the camera is denied', async () => {
  await openScan(false);
  await pressEach('Take a photo');
  expect(await screen.findByText('Open settings')).toBeTruthy();
  expect(screen.getByLabelText('First name')).toBeTruthy();
});

it('shrinks the photo, keeps it for a retry, and deletes every copy on leaving', async () => {
  const sent = (await openScan()).on(scanApi.read, unreadable);
  await pressEach('Take a photo', 'Read the form', 'Scan again', 'Read the form');
  expect(await screen.findByLabelText('First name')).toBeTruthy();
  expect(sent).toHaveLength(2);
  expect(editor.crop).toHaveBeenCalledWith({ originX: 0, originY: 0, width: 3000, height: 4000 });
  expect(editor.resize).toHaveBeenCalledWith({ height: SCAN_SIDE });

  screen.unmount();
  expect(jest.mocked(discardPhoto).mock.calls).toEqual([['small'], ['small'], ['large']]);
});

it('reads the chosen form, and can add its answers to a client already on the list', async () => {
  const server = await openScan();
  const scans = server.on(scanApi.read, () => DRAFT);
  const saved = server.on(formApi.saveResponse, () => ({ id: 'saved' }) as never);
  await pressEach('Health', 'Antenatal', 'Take a photo', 'Read the form');
  expect(await screen.findByDisplayValue('3 April 2027')).toBeTruthy();
  expect(scans).toMatchObject([{ query: { form_id: ANTENATAL.id } }]);

  await pressEach('Add this form to Hannah Clarke');
  await waitFor(() => expect(replace).toHaveBeenCalledWith('Client', { clientId: KNOWN.id }));
  expect(saved).toMatchObject([
    { body: { client_id: KNOWN.id, form_id: ANTENATAL.id, answers: { due: '2027-04-03' } } },
  ]);
});

it('offers a mother before the son who has her number, and then any client', async () => {
  const server = await openScan();
  const mother = { ...KNOWN, id: 'mother', phone: null };
  const son = { ...KNOWN, id: 'son', first_name: 'Tom' };
  const other = aClient({ id: 'other', first_name: 'Una', last_name: 'Wu', phone: null });
  server.on(clientApi.list, () => onePage([son, mother, other]));
  server.on(scanApi.read, () => DRAFT);
  server.on(clientApi.update, () => other);
  const saved = server.on(formApi.saveResponse, () => ({ id: 'saved' }) as never);
  await pressEach('Take a photo', 'Read the form');
  expect(await screen.findAllByText(/^Add this form to/)).toMatchObject([
    { props: { children: 'Add this form to Hannah Clarke' } },
    { props: { children: 'Add this form to Tom Clarke' } },
  ]);

  fireEvent.changeText(screen.getByDisplayValue('07700 900456'), '07700 90045');
  expect(screen.getByText(/looks a digit short/)).toBeTruthy();
  await pressEach('Choose any client', 'Una Wu');
  await waitFor(() => expect(saved).toMatchObject([{ body: { client_id: 'other' } }]));
});

it.each([
  ['Replace', { email: 'new@example.com' }],
  ['Keep the old one', {}],
])(
  'adds what was typed to a known client, and asks about a new email: %s',
  async (answer, email) => {
    const server = await openScan();
    const misread = { value: 'misread@example.com', confidence: 0.4 };
    server.on(scanApi.read, () => ({ ...DRAFT, fields: { ...DRAFT.fields, email: misread } }));
    server.on(formApi.saveResponse, () => ({ id: 'saved' }) as never);
    const updates = server.on(clientApi.update, () => KNOWN);
    await pressEach('Take a photo', 'Read the form');
    fireEvent.changeText(await screen.findByLabelText('Notes'), 'Avoid flexion');
    fireEvent.changeText(screen.getByDisplayValue('misread@example.com'), 'New@example.com ');
    await pressEach('SMS', 'Add this form to Hannah Clarke', answer);

    await waitFor(() => expect(replace).toHaveBeenCalled());
    expect(updates.map(({ body }) => body)).toEqual([
      { ...email, sms_opt_in: true, notes: 'Bad knee\nAvoid flexion' },
    ]);
  },
);

it('asks before another scan discards what was typed', async () => {
  (await openScan()).on(scanApi.read, unreadable);
  await pressEach('Take a photo', 'Read the form');
  fireEvent.changeText(await screen.findByLabelText('First name'), 'Hannah');
  await pressEach('Scan again', 'Keep editing');
  expect(screen.getByDisplayValue('Hannah')).toBeTruthy();
});

it('asks before an unsaved draft is left', async () => {
  (await openScan()).on(scanApi.read, () => DRAFT);
  await pressEach('Take a photo', 'Read the form');
  await screen.findByDisplayValue('Hannah');
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  expect(await screen.findByText('Keep editing')).toBeTruthy();
});
