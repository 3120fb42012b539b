import type { ServerResponse } from 'node:http';

import type { Instant } from '@studio/core';
import type { FastifyReply } from 'fastify';
import { memoize } from 'lodash-es';

import { rateLimited } from '../../refusal';
import type { Services } from '../../services';
import { versionEvent } from './events';
import { type RowLayout, SWITCHED_OFF } from './protocol';

const MAX_VIEWERS = 10_000;
export const MAX_VIEWERS_PER_ADDRESS = 200;
const HEARTBEAT_MS = 20_000;
const HEARTBEAT = Buffer.from(':\n\n');

/** A proxy on this machine, which stands for all of its visitors unless TRUST_PROXY is set. */
const LOOPBACK = /^(::1$|(::ffff:)?127\.)/;

const STREAM_HEADERS = {
  'content-type': 'text/event-stream',
  'cache-control': 'no-store, no-transform',
  'x-accel-buffering': 'no',
  'access-control-allow-origin': '*',
};

/** What a studio's pages show, until a write or the clock changes it. */
export interface Watched {
  version: string;
  until: Instant;
}

interface Source<Current> {
  of: (studioId: string) => Promise<Current | null>;
  /** An event that saves a viewer the download, where one will do. */
  rowsEvent?: (before: Current, after: Current, layout: RowLayout) => Buffer | null;
}

interface Viewer {
  /** The version that it is known to have. */
  version: string;
  rows?: RowLayout;
}

/** Everyone watching one studio. */
interface Audience<Current> {
  viewers: Map<ServerResponse, Viewer>;
  /** What they were last told of. */
  current: Current | null;
  /** Fires when the clock will have changed the schedule. */
  alarm?: NodeJS.Timeout;
  checking: boolean;
  checkAgain: boolean;
}

/** A viewer who has stopped reading is dropped instead of being buffered for. */
function tell(stream: ServerResponse, event: Buffer): void {
  if (!stream.writableEnded && !stream.write(event)) stream.destroy();
}

/** The open event streams. A viewer hears only of a version other than the one it has. */
export class Viewers<Current extends Watched> {
  private readonly audiences = new Map<string, Audience<Current>>();
  private readonly countByAddress = new Map<string, number>();
  private count = 0;
  private closed = false;
  private readonly heartbeat = setInterval(() => this.beat(), HEARTBEAT_MS).unref();

  constructor(
    private readonly source: Source<Current>,
    private readonly services: Pick<Services, 'store' | 'clock' | 'log'>,
  ) {
    services.store.changes.on('changed', (studioId) => void this.check(studioId));
    services.store.changes.on('gap', () => this.checkAll());
  }

  admit(reply: FastifyReply, studioId: string, viewer: Viewer): void {
    const address = reply.request.ip;
    this.requireRoom(address);
    const stream = reply.hijack().raw;
    // It left, or the server began to stop, while its schedule was being read.
    if (stream.destroyed || this.closed) {
      stream.destroy();
      return;
    }
    stream.writeHead(200, STREAM_HEADERS).write(HEARTBEAT);

    const audience: Audience<Current> = this.audiences.get(studioId) ?? {
      viewers: new Map(),
      current: null,
      checking: false,
      checkAgain: false,
    };
    this.audiences.set(studioId, audience);
    audience.viewers.set(stream, viewer);
    this.tally(address, 1);
    stream.once('close', () => {
      this.tally(address, -1);
      audience.viewers.delete(stream);
      if (audience.viewers.size > 0) return;
      clearTimeout(audience.alarm);
      this.audiences.delete(studioId);
    });
    void this.check(studioId);
  }

  /** Streams never finish, so they would hold up a shutdown for ever. Pages reconnect by themselves. */
  close(): void {
    this.closed = true;
    clearInterval(this.heartbeat);
    for (const { viewers } of this.audiences.values()) {
      for (const stream of viewers.keys()) stream.end().socket?.destroy();
    }
  }

  private requireRoom(address: string): void {
    const refuse = (limit: number, of: string): Error =>
      rateLimited(`The limit is ${limit} live viewers ${of}.`, limit, HEARTBEAT_MS);
    if (this.count >= MAX_VIEWERS) throw refuse(MAX_VIEWERS, 'at once');
    const fromAddress = LOOPBACK.test(address) ? 0 : (this.countByAddress.get(address) ?? 0);
    if (fromAddress >= MAX_VIEWERS_PER_ADDRESS) {
      throw refuse(MAX_VIEWERS_PER_ADDRESS, 'from one address');
    }
  }

  private tally(address: string, change: 1 | -1): void {
    this.count += change;
    const fromAddress = (this.countByAddress.get(address) ?? 0) + change;
    if (fromAddress > 0) this.countByAddress.set(address, fromAddress);
    else this.countByAddress.delete(address);
  }

  private beat(): void {
    for (const { viewers } of this.audiences.values()) {
      for (const stream of viewers.keys()) tell(stream, HEARTBEAT);
    }
    if (!this.services.store.changes.live) this.checkAll();
  }

  private checkAll(): void {
    for (const studioId of this.audiences.keys()) void this.check(studioId);
  }

  /** One at a time for each studio, so that a burst of writes is read once or twice, and in order. */
  private async check(studioId: string): Promise<void> {
    const audience = this.audiences.get(studioId);
    if (!audience || this.closed) return;
    audience.checkAgain = true;
    if (audience.checking) return;
    audience.checking = true;
    let wakeInMs: number | null = null;
    while (audience.checkAgain) {
      audience.checkAgain = false;
      wakeInMs = await this.announce(studioId, audience).catch((error: unknown) => {
        this.services.log('reading a watched schedule failed', error);
        return HEARTBEAT_MS;
      });
    }
    audience.checking = false;
    clearTimeout(audience.alarm);
    if (wakeInMs === null || audience.viewers.size === 0) return;
    audience.alarm = setTimeout(() => void this.check(studioId), wakeInMs).unref();
  }

  /** Returns how long the clock will leave the schedule as it is. */
  private async announce(studioId: string, audience: Audience<Current>): Promise<number | null> {
    const [before, current] = [audience.current, await this.source.of(studioId)];
    audience.current = current;
    const version = current?.version ?? SWITCHED_OFF;
    const notice = versionEvent(version);
    const rowsFor = memoize((rows?: RowLayout) =>
      rows && before && current ? this.source.rowsEvent?.(before, current, rows) : null,
    );
    for (const [stream, viewer] of audience.viewers) {
      if (viewer.version === version) continue;
      const rows = viewer.version === before?.version ? rowsFor(viewer.rows) : null;
      viewer.version = version;
      tell(stream, rows ?? notice);
    }
    return current && Date.parse(current.until) - Date.parse(this.services.clock());
  }
}
