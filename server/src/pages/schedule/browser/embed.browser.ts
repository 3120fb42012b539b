// Runs on the instructor's own site, and fits each embedded schedule to its content.
import { type FrameHeight, HEIGHT_REQUEST } from '../protocol';

const { origin } = new URL((document.currentScript as HTMLScriptElement).src);

function schedules(): HTMLIFrameElement[] {
  const frames = [...document.querySelectorAll('iframe')];
  return frames.filter(({ src }) => src.startsWith(`${origin}/public/`));
}

addEventListener('message', ({ source, data }: MessageEvent<Partial<FrameHeight> | null>) => {
  const frame = schedules().find(({ contentWindow }) => contentWindow === source);
  const height = data?.studioScheduleHeight;
  if (frame && typeof height === 'number') frame.style.height = `${height}px`;
});

// A frame that loaded before this script has already reported to nobody.
for (const frame of schedules()) frame.contentWindow?.postMessage(HEIGHT_REQUEST, '*');
