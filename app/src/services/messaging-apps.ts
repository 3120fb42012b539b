import type { Channel } from '@studio/core';
import { Linking, Platform } from 'react-native';

interface Draft {
  to: string;
  subject: string;
  body: string;
}

function linkFor(channel: Channel, { to, subject, body }: Draft): string {
  const text = encodeURIComponent(body);
  switch (channel) {
    case 'sms':
      return `sms:${to}${Platform.OS === 'ios' ? '&' : '?'}body=${text}`;
    case 'whatsapp':
      return `whatsapp://send?phone=${to.replace('+', '')}&text=${text}`;
    case 'email': {
      const address = encodeURIComponent(to).replace('%40', '@');
      const lines = text.replace(/%0A/g, '%0D%0A');
      return `mailto:${address}?subject=${encodeURIComponent(subject)}&body=${lines}`;
    }
  }
}

/** Opens the phone's own app with the message filled in. Resolves to whether it could. */
export function openDraft(channel: Channel, draft: Draft): Promise<boolean> {
  return Linking.openURL(linkFor(channel, draft)).then(
    () => true,
    () => false,
  );
}
