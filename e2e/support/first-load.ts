import type { Page } from '@playwright/test';

interface FirstLoad {
  /** Every address asked for, the event stream included. */
  requests: string[];
  htmlBytes: number;
  /** All that was downloaded, with headers. */
  totalBytes: number;
  photoBytes: number;
  layoutShift: number;
}

interface Sizes {
  responseBodySize: number;
  responseHeadersSize: number;
}

function bytesOf(sizes: Sizes): number {
  return sizes.responseBodySize + sizes.responseHeadersSize;
}

/** Opens a public page in a browser that has cached nothing, and waits until it is live. */
export async function measureFirstLoad(page: Page, url: string): Promise<FirstLoad> {
  const requests: string[] = [];
  const downloads: Promise<Sizes>[] = [];
  let photo: Promise<Sizes> | undefined;
  page.on('request', (request) => {
    if (request.resourceType() === 'image') photo = request.sizes();
    requests.push(request.url());
    if (request.resourceType() !== 'eventsource') downloads.push(request.sizes());
  });
  await page.goto(url);
  await page.locator('html[data-live]').waitFor();
  const sizes = await Promise.all(downloads);
  const layoutShift = await page.evaluate(async () => {
    await document.fonts.ready;
    await new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn)));
    const observer = new PerformanceObserver(() => undefined);
    observer.observe({ type: 'layout-shift', buffered: true });
    const shifts = observer.takeRecords() as (PerformanceEntry & { value: number })[];
    return shifts.reduce((sum, { value }) => sum + value, 0);
  });
  return {
    requests,
    htmlBytes: sizes[0]?.responseBodySize ?? NaN,
    totalBytes: sizes.reduce((sum, size) => sum + bytesOf(size), 0),
    photoBytes: photo ? bytesOf(await photo) : 0,
    layoutShift,
  };
}
