import type { ConfigContext } from 'expo/config';

import withSettings from '../app.config';
import { expo } from '../app.json';

function buildWith(settings: Record<string, string>): ReturnType<typeof withSettings> {
  jest.replaceProperty(process, 'env', { NODE_ENV: 'test', EAS_BUILD: 'true', ...settings });
  return withSettings({ config: expo } as ConfigContext);
}

afterEach(() => jest.restoreAllMocks());

it('gives a store build its identifiers and the address of its server', () => {
  expect(buildWith({ API_URL: 'https://studio.example.com' })).toMatchObject({
    ios: { bundleIdentifier: expo.android.package },
    extra: { apiUrl: 'https://studio.example.com' },
  });
});

it('leaves Android 7 to 9 the storage permission that their camera needs', () => {
  expect(expo.android.blockedPermissions).not.toContain(
    'android.permission.WRITE_EXTERNAL_STORAGE',
  );
});

it.each(['', 'http://studio.example.com'])('refuses a store build with API_URL=%p', (API_URL) => {
  expect(() => buildWith({ API_URL })).toThrow('Set API_URL');
});
