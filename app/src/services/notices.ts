import type * as Notifee from '@notifee/react-native';
import type { Instant } from '@studio/core';
import i18next from 'i18next';
import noop from 'lodash/noop';
import { NativeModules } from 'react-native';

import type { LocalNotice } from './notices.types';

/** Each is a channel on Android, and has one notice at a time. */
type Topic = 'sync' | 'credits';

/** notifee throws at import where its native half is missing, as in Expo Go. */
function loadNotifee(): typeof Notifee | undefined {
  if (!NativeModules.NotifeeApiModule) return undefined;
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- it must load only if present
  return require('@notifee/react-native') as typeof Notifee;
}

/** Replaces the topic's notice before it. Resolves false where notices are refused or unavailable. */
async function post(topic: Topic, notice: LocalNotice, at?: Instant): Promise<boolean> {
  const library = loadNotifee();
  if (library === undefined) return false;
  const { default: notifee, AuthorizationStatus, TriggerType } = library;
  try {
    const { authorizationStatus } = await notifee.requestPermission({ sound: false });
    if (authorizationStatus === AuthorizationStatus.DENIED) return false;
    const channelId = await notifee.createChannel({
      id: topic,
      name: i18next.t(`${topic}.notice.channel`),
      vibration: false,
    });
    const whole = { ...notice, id: topic, android: { channelId, pressAction: { id: 'default' } } };
    await (at === undefined
      ? notifee.displayNotification(whole)
      : notifee.createTriggerNotification(whole, {
          type: TriggerType.TIMESTAMP,
          timestamp: Date.parse(at),
        }));
    return true;
  } catch {
    return false;
  }
}

export function showNotice(notice: LocalNotice): Promise<boolean> {
  return post('sync', notice);
}

export function scheduleCreditNotice(notice: LocalNotice, at: Instant): Promise<boolean> {
  return post('credits', notice, at);
}

export async function cancelCreditNotice(): Promise<void> {
  await loadNotifee()?.default.cancelNotification('credits').catch(noop);
}
