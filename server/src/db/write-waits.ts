import { rateLimited } from '../refusal';
import type { ChangeFeed } from './change-feed';

const MOST_WAITS_A_STUDIO = 100;
/** While the feed is down, a write in another process is found only by looking. */
const BLIND_LOOK_MS = 1000;

interface Wait {
  /** Resolves once the studio may have been written since the last call, or the wait is over. */
  next: () => Promise<void>;
  isOver: () => boolean;
  end: () => void;
}

/** Lets requests sleep until their studio is written. */
export class WriteWaits {
  private readonly waits = new Map<string, Set<Wait & { wake: () => void }>>();
  private closed = false;

  constructor(private readonly feed: ChangeFeed) {
    feed.on('changed', (studioId) => {
      for (const wait of this.waits.get(studioId) ?? []) wait.wake();
    });
    feed.on('gap', () => {
      for (const wait of this.all()) wait.wake();
    });
  }

  /** Misses no write from now on. The caller must `end` it. */
  begin(studioId: string, forMs: number): Wait {
    const ofStudio = this.waits.get(studioId) ?? new Set();
    if (ofStudio.size >= MOST_WAITS_A_STUDIO) {
      const message = `At most ${MOST_WAITS_A_STUDIO} requests can wait for a studio's changes.`;
      throw rateLimited(message, MOST_WAITS_A_STUDIO, forMs);
    }
    let over = this.closed;
    let wake = (): void => undefined;
    const sleep = (): Promise<void> => new Promise((resolve) => (wake = resolve));
    let woken = sleep();
    const wait = {
      wake: () => {
        wake();
      },
      next: async () => {
        await woken;
        if (!over) woken = sleep();
      },
      isOver: () => over,
      end: () => {
        over = true;
        clearTimeout(deadline);
        clearInterval(looking);
        if (ofStudio.delete(wait) && ofStudio.size === 0) this.waits.delete(studioId);
        wake();
      },
    };
    const deadline = setTimeout(wait.end, forMs);
    const looking = setInterval(() => {
      if (!this.feed.live) wake();
    }, BLIND_LOOK_MS);
    this.waits.set(studioId, ofStudio.add(wait));
    return wait;
  }

  /** Ends every wait, now and later, so that the server can stop. */
  close(): void {
    this.closed = true;
    for (const wait of this.all()) wait.end();
  }

  private all(): (Wait & { wake: () => void })[] {
    return [...this.waits.values()].flatMap((ofStudio) => [...ofStudio]);
  }
}
