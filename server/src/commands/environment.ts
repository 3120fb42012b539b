import { engineFrom, openStore } from '../db/store';
import { gatewaysFrom } from '../gateways/gateways';
import { logToConsole } from '../log';
import { blaming } from '../process';
import type { Clock, Environment } from '../services';
import { readSettings } from '../settings';

let latest = { ms: 0, instant: '' };

/** Writes each millisecond out once, as that is the dearest step in serving a cached page. */
const systemClock: Clock = () => {
  const ms = Date.now();
  if (ms !== latest.ms) latest = { ms, instant: new Date(ms).toISOString() };
  return latest.instant;
};

/** The real database, clock and gateways, as the process's settings describe them. */
export async function openEnvironment(): Promise<Environment> {
  const settings = readSettings(process.env);
  const gateways = gatewaysFrom(settings);
  const store = await blaming(settings.DATABASE_URL ? 'DATABASE_URL' : 'DATA_DIR', () =>
    openStore(engineFrom(settings, logToConsole), systemClock),
  );
  return { settings, store, gateways, clock: systemClock, log: logToConsole, rateLimits: true };
}
