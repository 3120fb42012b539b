import { ROWS_EVENT, type RowsChange, SWITCHED_OFF } from '../protocol';
import { refresh, showRows, shownVersion } from './refresh';

const FIRST_RETRY_MS = 1000;
const SLOWEST_RETRY_MS = 30_000;
/** Retries slow down until a connection has lasted this long. */
const STEADY_MS = 5000;
/** A connection can die without a sign, as when a laptop sleeps, so none is trusted for longer. */
const TRUSTED_MS = 120_000;
const AGE_CHECK_MS = 2000;

/** The address of the event stream, for a page that shows this version. */
type StreamAddress = (version: string) => string;

let addressFor: StreamAddress;
let stream: EventSource | undefined;
let openedAt = 0;
let retry: number | undefined;
let retryMs = FIRST_RETRY_MS;

function disconnect(): void {
  clearTimeout(retry);
  stream?.close();
  stream = undefined;
}

function showLive(live: boolean): void {
  document.documentElement.toggleAttribute('data-live', live);
}

function retryLater(): void {
  if (Date.now() - openedAt > STEADY_MS) retryMs = FIRST_RETRY_MS;
  disconnect();
  showLive(false);
  // Spread out, so that a restarted server does not get everyone back at once.
  retry = window.setTimeout(connect, retryMs * (0.5 + Math.random() / 2));
  retryMs = Math.min(retryMs * 2, SLOWEST_RETRY_MS);
}

async function download(): Promise<void> {
  if (!(await refresh())) retryLater();
}

/** The server answers at once if the version shown is out of date, which is how a page catches up. */
function connect(): void {
  disconnect();
  // Phones kill background streams, and a browser has only six connections for all its tabs.
  if (document.hidden) return;
  stream = new EventSource(addressFor(shownVersion()));
  openedAt = Date.now();
  stream.onopen = () => showLive(true);
  stream.onmessage = download;
  stream.addEventListener(ROWS_EVENT, ({ data }: MessageEvent<string>) => {
    if (!showRows(JSON.parse(data) as RowsChange)) void download();
  });
  stream.onerror = () => {
    retryLater();
    // The stream may be refused because the schedule is now off, or because the server is full.
    if (shownVersion() !== SWITCHED_OFF) void refresh();
  };
}

/** Keeps the page's `#live` element up to date. Any plain event makes the page fetch itself. */
export function followChanges(address: StreamAddress): void {
  addressFor = address;
  connect();
  document.addEventListener('visibilitychange', connect);
  addEventListener('online', connect);
  addEventListener('offline', retryLater);
  addEventListener('pagehide', disconnect);
  addEventListener('pageshow', ({ persisted }) => {
    if (persisted) connect();
  });
  setInterval(() => {
    if (stream && Date.now() - openedAt > TRUSTED_MS) connect();
  }, AGE_CHECK_MS);
}
