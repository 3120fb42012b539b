import { accountApi, sessionApi, studioPhotoApi, type Term, termApi } from '@studio/core';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { printAsync } from 'expo-print';
import { openBrowserAsync } from 'expo-web-browser';

import { discardPhoto } from '../../services/photo-upload';
import { fakeServer, type FakeServer, onePage } from '../../testing/fake-server';
import { renderScreen } from '../../testing/render';
import { aStudio, aTerm } from '../../testing/samples';
import { PublicScheduleScreen } from './PublicScheduleScreen';
import { suggestSlug } from './suggestSlug';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => {
  const image = {
    width: 3000,
    height: 4000,
    saveAsync: () => Promise.resolve({ uri: 'file:///small.png' }),
  };
  const editor = { resize: jest.fn(), renderAsync: () => Promise.resolve(image) };
  return { ImageManipulator: { manipulate: () => editor }, SaveFormat: { PNG: 'png' } };
});
jest.mock('../../services/photo-upload', () => ({
  ...jest.requireActual<object>('../../services/photo-upload'),
  discardPhoto: jest.fn(),
}));
jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(() => Promise.resolve(true)) }));

let server: FakeServer;
beforeEach(() => {
  server = fakeServer();
  server.on(sessionApi.list, () => onePage([]));
});

test('publishing brings up the link, which opens in the in-app browser', async () => {
  const studio = aStudio({ public_enabled: false });
  const sent = server.on(accountApi.updateStudio, () => ({ ...studio, public_enabled: true }));
  await renderScreen(<PublicScheduleScreen />, studio);
  expect(screen.queryByText(studio.public_url)).toBeNull();

  fireEvent.press(screen.getByRole('switch'));
  fireEvent.press(await screen.findByRole('button', { name: /^Open/ }));
  expect(sent).toMatchObject([{ body: { public_enabled: true } }]);
  expect(openBrowserAsync).toHaveBeenCalledWith(studio.public_url);
});

test("the poster has the code and the address, and the instructor's markup stays text", async () => {
  const studio = aStudio({ name: '</title><script>x()</script>', about: 'Tea & <img src=x>' });
  await renderScreen(<PublicScheduleScreen />, studio);
  fireEvent.press(screen.getByText('Print a poster'));
  await waitFor(() => expect(printAsync).toHaveBeenCalled());

  const html = jest.mocked(printAsync).mock.lastCall?.[0].html;
  expect(html).toContain('<svg');
  expect(html).toContain('example.com/public/riverside');
  expect(html).toContain('Tea &amp; &lt;img src=x&gt;');
  expect(html).not.toMatch(/<script|<img/);
});

test('a photo from the library is sent and shown, and no copy stays on the phone', async () => {
  const photo = { data_url: null as string | null };
  server.on(studioPhotoApi.get, () => photo);
  const sent = server.on(studioPhotoApi.set, () => Object.assign(photo, { data_url: 'data:,me' }));
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///picked.heic', width: 3000, height: 4000 }],
  });
  await renderScreen(<PublicScheduleScreen />);
  fireEvent.press(await screen.findByText('Show who teaches the classes'));

  expect(await screen.findByLabelText('Photo or logo')).toHaveProp('source', { uri: 'data:,me' });
  expect(sent).toHaveLength(1);
  expect(jest.mocked(discardPhoto).mock.calls).toEqual([
    ['file:///picked.heic'],
    ['file:///small.png'],
  ]);
});

test('the embed snippet is copied', async () => {
  await renderScreen(<PublicScheduleScreen />);
  fireEvent.press(screen.getByText('Add to your website'));
  fireEvent.press(await screen.findByText('Copy the code'));
  await screen.findByText('Copied');
  expect(setStringAsync).toHaveBeenCalledWith(
    expect.stringContaining('<iframe src="https://example.com/public/riverside/embed"'),
  );
});

test.each<[Term['status'], RegExp]>([
  ['closed', /Add a term and its classes/],
  ['draft', /Spring is a draft/],
  ['active', /Spring has no sessions in the next four weeks/],
])('an empty page is explained when the only term is %s', async (status, reason) => {
  server.on(termApi.list, () => onePage([aTerm({ status })]));
  await renderScreen(<PublicScheduleScreen />);
  expect(await screen.findByText(reason)).toBeTruthy();
});

test.each([
  ['Zoë’s Pilates & Barre!', 'studio-0a1b2c3d4e5f', 'zoes-pilates-barre'],
  [`${'a'.repeat(39)} studio`, 'studio-0a1b2c3d4e5f', 'a'.repeat(39)],
  ['ヨガ', 'studio-0a1b2c3d4e5f', undefined],
  ['My studio', 'studio-0a1b2c3d4e5f', undefined],
  ['Studio 54', 'studio-54', undefined],
])('%s, now at %s, is offered the link %s', (name, public_slug, suggestion) => {
  expect(suggestSlug({ name, public_slug })).toBe(suggestion);
});
