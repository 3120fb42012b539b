import { EventEmitter } from 'node:events';

/** Tells this process which studios have committed a write, here or in another process. */
export class ChangeFeed extends EventEmitter<{
  changed: [studioId: string];
  /** The feed was lost or is back: anything may have changed unannounced. */
  gap: [];
}> {
  /** While false, nothing may be served from a cache. */
  live = true;

  setLive(live: boolean): void {
    if (live === this.live) return;
    this.live = live;
    this.emit('gap');
  }
}
