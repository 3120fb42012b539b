import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

interface Site {
  url: string;
  close: () => void;
}

/** An instructor's own website, on another origin, with this in its one page. */
export async function hostSite(html: string): Promise<Site> {
  const page = `<!doctype html><meta name="viewport" content="width=device-width"><h1>My site</h1>${html}`;
  const server = createServer((_request, response) =>
    response.setHeader('content-type', 'text/html').end(page),
  ).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://localhost:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
