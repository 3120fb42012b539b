import { join } from 'node:path';

import { Piscina } from 'piscina';

import { packageRoot } from '../../package-root';
import type { Packed } from './packing';
import { packSchedule } from './schedule-job';
import type { ScheduleRequest } from './views/schedule-page';

export const MOST_ON_MAIN_THREAD = 50;
const COUNTED_MS = 1000;
const WORKER_IDLE_MS = 30_000;

/**
 * Renders schedules. In a rush, such as a crawler's or the one after a restart, it starts a worker
 * thread, so that registers do not queue behind pages. A quiet server never pays for one.
 */
export class SchedulePress {
  private countedSince = 0;
  private count = 0;
  private rushUntil = 0;
  private worker?: Piscina<ScheduleRequest, Packed>;

  print(request: ScheduleRequest): Packed | Promise<Packed> {
    if (!this.isInRush()) return packSchedule(request);
    this.worker ??= new Piscina({
      filename: join(packageRoot, 'dist/schedule-job.js'),
      name: 'packSchedule',
      minThreads: 0,
      maxThreads: 1,
      // Otherwise it would sit idle until the main thread came back to hand it the next.
      concurrentTasksPerWorker: 64,
      idleTimeout: WORKER_IDLE_MS,
      recordTiming: false,
      atomics: 'disabled',
    });
    return this.worker.run(request);
  }

  async close(): Promise<void> {
    await this.worker?.close();
  }

  private isInRush(): boolean {
    const now = performance.now();
    if (now - this.countedSince > COUNTED_MS) [this.countedSince, this.count] = [now, 0];
    if (++this.count > MOST_ON_MAIN_THREAD) this.rushUntil = now + COUNTED_MS;
    return now < this.rushUntil;
  }
}
