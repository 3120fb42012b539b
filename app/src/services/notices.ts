import type * as Notifee from '@notifee/react-native';
import i18next from 'i18next';
import { NativeModules } from 'react-native';

import type { LocalNotice } from './notices.types';

const SYNC = 'sync';

/** notifee throws at import where its native half is missing, as in Expo Go. */
function loadNotifee(): typeof Notifee | undefined {
  if (!NativeModules.NotifeeApiModule) return undefined;
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- it must load only if present
  return require('@notifee/react-native') as typeof Notifee;
}

/** Replaces the notice before it. Resolves false where notices are refused or unavailable. */
export async function showNotice(notice: LocalNotice): Promise<boolean> {
  const library = loadNotifee();
  if (library === undefined) return false;
  const { default: notifee, AuthorizationStatus } = library;
  try {
    const { authorizationStatus } = await notifee.requestPermission({ sound: false });
    if (authorizationStatus === AuthorizationStatus.DENIED) return false;
    const channelId = await notifee.createChannel({
      id: SYNC,
      name: i18next.t('sync.notice.channel'),
      vibration: false,
    });
    await notifee.displayNotification({
      ...notice,
      id: SYNC,
      android: { channelId, pressAction: { id: 'default' } },
    });
    return true;
  } catch {
    return false;
  }
}
