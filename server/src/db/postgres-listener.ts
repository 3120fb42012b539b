import pg from 'pg';

const CHECK_EVERY_MS = 1000;
const CHECK_TIMEOUT_MS = 3000;

interface Handlers {
  onLive: (live: boolean) => void;
  onMessage: (payload: string) => void;
}

/** Keeps one connection listening, through restarts and silent drops. Returns how to stop. */
export async function listen(
  config: pg.ClientConfig,
  channel: string,
  { onLive, onMessage }: Handlers,
): Promise<() => Promise<void>> {
  let current: pg.Client | null = null;
  let timer: NodeJS.Timeout | undefined;
  let stopped = false;

  function drop(client: pg.Client): void {
    if (current !== client) return;
    current = null;
    onLive(false);
    void client.end();
  }

  async function check(): Promise<void> {
    const isNew = current === null;
    const client = (current ??= new pg.Client({ ...config, query_timeout: CHECK_TIMEOUT_MS }));
    try {
      if (isNew) {
        client.on('notification', ({ payload }) => {
          onMessage(payload ?? '');
        });
        client.on('error', () => {
          drop(client);
        });
        await client.connect();
      }
      // Repeating LISTEN changes nothing, so it doubles as the heartbeat.
      await client.query(`listen ${channel}`);
      if (current === client) onLive(true);
    } catch {
      drop(client);
    }
    if (!stopped) timer = setTimeout(() => void check(), CHECK_EVERY_MS);
  }

  await check();
  return async () => {
    stopped = true;
    clearTimeout(timer);
    await current?.end();
  };
}
