import { Linking, Platform } from 'react-native';

import { openDraft } from './messaging-apps';

const AWKWARD = "Zoë's 100% sure: 1+1 = 2 & #3?\nhttps://example.com/me/a?b=c 🧘";

test.each([
  [
    'sms',
    '+447700900123',
    Platform.OS === 'ios' ? 'sms:+447700900123&body=' : 'sms:+447700900123?body=',
  ],
  ['whatsapp', '+447700900123', 'whatsapp://send?phone=447700900123&text='],
  ['email', 'a+b@example.com', 'mailto:a%2Bb@example.com?subject=Flow%20%26%20Co&body='],
] as const)('the %s app is handed the whole text', async (channel, to, start) => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);

  expect(await openDraft(channel, { to, subject: 'Flow & Co', body: AWKWARD })).toBe(true);

  const link = openURL.mock.lastCall?.[0] ?? '';
  const text = link.slice(start.length);
  expect(link.slice(0, start.length)).toBe(start);
  expect(text).not.toMatch(/[\s&#?+=]/);
  // RFC 6068 wants a line break in a mail body as CR LF.
  expect(decodeURIComponent(text)).toBe(
    channel === 'email' ? AWKWARD.replace('\n', '\r\n') : AWKWARD,
  );
});
