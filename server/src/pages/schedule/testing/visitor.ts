import { get, type IncomingMessage } from 'node:http';

import { accountApi, publicApi, type PublicSchedule, type StudioChanges } from '@studio/core';
import { onTestFinished } from 'vitest';

import type { TestAccount, TestServer } from '../../../testing';

interface PublishedStudio extends TestAccount {
  /** The schedule's address. */
  url: string;
  /** The body of the schedule, or of a path under it. */
  read: (path?: string) => Promise<string>;
  feed: () => Promise<PublicSchedule>;
}

export async function publishStudio(
  server: TestServer,
  changes: StudioChanges = {},
): Promise<PublishedStudio> {
  const account = await server.signUp();
  const studio = await account.api(accountApi.updateStudio, {
    body: { name: 'Riverside Pilates', public_enabled: true, ...changes },
  });
  const url = studio.public_url;
  return {
    ...account,
    studio,
    url,
    read: async (path = '') => (await fetch(url + path)).text(),
    feed: () => account.api(publicApi.schedule, { slug: studio.public_slug }),
  };
}

/** What a visitor reads in a page's body. */
export function wordsOf(html: string): string {
  return html
    .replace(/<head>.*<\/head>|<script>.*<\/script>/gs, '')
    .replace(/<[^>]+>/g, ' ')
    .replace(/\s+/g, ' ');
}

/** A page's JSON-LD. */
export function eventIn(html: string): unknown {
  return JSON.parse(/<script type="application\/ld\+json">(.*?)<\/script>/s.exec(html)?.[1] ?? '');
}

export function versionOf(html: string): string | undefined {
  return /data-version="(\w+)"/.exec(html)?.[1];
}

interface Watcher {
  response: IncomingMessage;
  /** The data of each event so far. */
  events: string[];
}

/** Holds an event stream open until the test ends. */
export function watch(url: string, headers: Record<string, string> = {}): Promise<Watcher> {
  return new Promise((resolve, reject) => {
    const request = get(url, { headers, agent: false }, (response) => {
      const events: string[] = [];
      response.setEncoding('utf8').on('data', (text: string) => {
        events.push(...(text.match(/(?<=^data: ).*/gm) ?? []));
      });
      resolve({ response, events });
    }).on('error', reject);
    onTestFinished(() => void request.destroy());
  });
}
