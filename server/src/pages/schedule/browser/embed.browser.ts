// Runs on the instructor's own site, fits each embedded schedule to its content, and scrolls for it.
import { type FrameHeight, type FrameScroll, HEIGHT_REQUEST } from '../protocol';

const { origin } = new URL((document.currentScript as HTMLScriptElement).src);

function schedules(): HTMLIFrameElement[] {
  const frames = [...document.querySelectorAll('iframe')];
  return frames.filter(({ src }) => src.startsWith(`${origin}/public/`));
}

addEventListener(
  'message',
  ({ source, data }: MessageEvent<Partial<FrameHeight & FrameScroll> | null>) => {
    const frame = schedules().find(({ contentWindow }) => contentWindow === source);
    if (!frame || !data) return;
    const { studioScheduleHeight: height, studioScheduleScroll: offset } = data;
    if (typeof height === 'number') frame.style.height = `${height}px`;
    if (typeof offset === 'number') scrollBy(0, frame.getBoundingClientRect().top + offset);
  },
);

// A frame that loaded before this script has already reported to nobody.
for (const frame of schedules()) frame.contentWindow?.postMessage(HEIGHT_REQUEST, '*');
