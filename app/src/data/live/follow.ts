import { changeApi } from '@studio/core';
import { focusManager } from '@tanstack/react-query';
import random from 'lodash/random';

import { call } from '../api';
import { onRevisionRead } from '../api/read-sources';
import { queryClient, refreshReads } from '../cache/query-client';
import { isOnline, onFreshStart, onOnlineChange } from '../connection';
import { applyChanges } from './apply-changes';
import { isOwed, refreshesEnded } from './refresh';

/** After a change, so that a run of them is read in a few goes. */
const GATHER_MS = 600;
const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;
/** The open request hears of the phone's own write sooner than this, unless it has died. */
const OWN_WRITE_MS = 1000;

/** Keeps one request open to `/changes` while the app is in front and online. */
class Follower {
  /** Every read is current as of this revision, or has been outdated. */
  since: number | undefined;
  private oldestRead = Infinity;
  private failures = 0;
  private request: AbortController | undefined;
  private pause: ReturnType<typeof setTimeout> | undefined;
  private stopped = false;

  /** Following starts from the oldest read, so a write between two reads is not missed. */
  readonly noteRead = (revision: number): void => {
    if (revision >= this.oldestRead) return;
    this.oldestRead = this.since = revision;
    this.restart();
  };

  readonly restart = (): void => {
    clearTimeout(this.pause);
    this.request?.abort();
    this.request = undefined;
    const isWanted = !this.stopped && isOnline() && focusManager.isFocused();
    if (isWanted && this.since !== undefined) void this.listen();
  };

  hurry(): void {
    if (this.request === undefined) this.restart();
  }

  stop(): void {
    this.stopped = true;
    this.restart();
  }

  async ask(wait: 'false' | undefined, signal?: AbortSignal): Promise<void> {
    const { since } = this;
    const changes = await call(changeApi.since, { query: { since, wait } }, { signal });
    if (this.stopped || since === undefined || this.since === undefined) return;
    const isOvertaken = since < this.since && changes.revision <= this.since;
    if (isOvertaken || changes.revision === since) return;
    if (since <= this.since) this.since = changes.revision;
    applyChanges(changes);
  }

  private async listen(): Promise<void> {
    const request = (this.request = new AbortController());
    const { since } = this;
    const askedAt = Date.now();
    const answered = await this.ask(undefined, request.signal).then(
      () => true,
      () => false,
    );
    if (request.signal.aborted) return;
    this.request = undefined;
    this.failures = answered ? 0 : this.failures + 1;
    if (answered)
      void queryClient.refetchQueries(
        { type: 'active', predicate: isOwed },
        { cancelRefetch: false },
      );

    const wasQuiet = since === this.since && Date.now() - askedAt > GATHER_MS;
    const backOff = Math.min(FIRST_RETRY_MS * 2 ** (this.failures - 1), LONGEST_RETRY_MS);
    const rest = wasQuiet ? 0 : GATHER_MS;
    this.pause = setTimeout(this.restart, answered ? rest : backOff * random(0.8, 1.2));
  }
}

let current: Follower | undefined;

/** Keeps the signed-in studio's reads up to date until the returned function is called. */
export function followChanges(): () => void {
  const follower = (current = new Follower());
  const subscriptions = [
    onRevisionRead(follower.noteRead),
    onOnlineChange(follower.restart),
    onFreshStart(follower.restart),
    focusManager.subscribe(follower.restart),
  ];
  return () => {
    for (const unsubscribe of subscriptions) unsubscribe();
    follower.stop();
    if (current === follower) current = undefined;
  };
}

/** Resolves once what is on screen has been read again, if any write so far outdated it. */
export async function catchUp(): Promise<void> {
  await (current?.since === undefined ? refreshReads() : current.ask('false').catch(refreshReads));
  await refreshesEnded();
}

/** Call before a write, and call what it returns once the write has succeeded. */
export function expectChange(): () => void {
  const follower = current;
  const before = follower?.since;
  if (follower === undefined || before === undefined) return () => void refreshReads();
  return () => {
    follower.hurry();
    setTimeout(() => {
      if (follower.since === before) follower.restart();
    }, OWN_WRITE_MS);
  };
}
