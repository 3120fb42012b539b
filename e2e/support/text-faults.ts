import type { Page } from '@playwright/test';

/** Enlarges text with the browser's own setting, which the app follows as it does a phone's. */
export async function setTextScale(page: Page, scale: number): Promise<void> {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Page.setFontSizes', { fontSizes: { standard: 16 * scale } });
}

/** What is wrong with the text of the top screen or sheet, scrolled into view or not. */
export function textFaults(page: Page): Promise<string[]> {
  return page.evaluate(findTextFaults);
}

/** Runs in the page, so it can use nothing from outside itself. */
function findTextFaults(): string[] {
  const SLACK = 1.5;
  /** An address or a code may be longer than a line; a word or an amount may not. */
  const WORD = /(?<!\S)[\p{L}\p{Sc}\d.,:’]{2,12}(?!\S)/gu;
  const LEAST_SCROLLING_SHARE = 0.3;
  const faults = new Set<string>();
  const placed: { text: string; line: DOMRect; scroller?: Element }[] = [];

  function linesOf(node: Text, start = 0, end = node.length): DOMRect[] {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    // The middle of each line, as a font's box is taller than its letters.
    return [...range.getClientRects()]
      .filter(({ width }) => width > 0)
      .map(({ x, y, width, height }) => new DOMRect(x, y + height / 4, width, height / 2));
  }

  /** Checks a line against each box around it, and returns the nearest that scrolls or floats. */
  function checkBoxes(text: string, line: DOMRect, parent: Element): Element | undefined {
    let scroller: Element | undefined;
    let [scrollsAcross, scrollsDown] = [false, false];
    for (let box: Element | null = parent; box; box = box.parentElement) {
      const { overflowX, overflowY, display, touchAction } = getComputedStyle(box);
      if (display === 'inline' || display === 'contents') continue;
      // A table's heading is scrolled by the app, and ignores touches.
      scrollsAcross ||= overflowX === 'auto' || touchAction === 'none';
      scrollsDown ||= overflowY === 'auto';
      const floats = box.matches('[role=status], #weeks');
      if (scrollsAcross || scrollsDown || floats) scroller ??= box;
      const { left, right, top, bottom, height } = box.getBoundingClientRect();
      const holds = overflowX !== 'visible' || box.matches('button, [tabindex]');
      const outAcross = line.left < left - SLACK || line.right > right + SLACK;
      const outDown = line.top < top - SLACK || line.bottom > bottom + SLACK;
      if (holds && ((outAcross && !scrollsAcross) || (outDown && !scrollsDown)))
        faults.add(`cut off: ${text}`);
      const squeezed =
        box.scrollHeight > height + SLACK && height < innerHeight * LEAST_SCROLLING_SHARE;
      if (overflowY === 'auto' && squeezed)
        faults.add(`only ${Math.round(height)} px to scroll in`);
    }
    return scroller;
  }

  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode as Text;
    const { parentElement: parent, data: text } = node;
    if (!parent?.checkVisibility() || parent.closest('[aria-hidden="true"], textarea, .unseen'))
      continue;

    for (const { 0: word, index } of text.matchAll(WORD))
      if (linesOf(node, index, index + word.length).length > 1) faults.add(`word split: ${word}`);

    // Word by word, as the space that ends a line may hang outside its box.
    for (const { 0: word, index } of text.matchAll(/\S+/g)) {
      for (const line of linesOf(node, index, index + word.length)) {
        const scroller = checkBoxes(text, line, parent);
        const under = placed.find(
          (other) =>
            other.scroller === scroller &&
            Math.min(line.right, other.line.right) - Math.max(line.left, other.line.left) > SLACK &&
            Math.min(line.bottom, other.line.bottom) > Math.max(line.top, other.line.top),
        );
        if (under) faults.add(`overlap: ${under.text} / ${text}`);
        placed.push({ text, line, scroller });
      }
    }
  }
  return [...faults];
}
