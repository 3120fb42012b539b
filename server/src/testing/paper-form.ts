import { escape } from 'lodash-es';
import sharp from 'sharp';

/** Draws a filled-in paper form and "photographs" it. */

export interface PaperLine {
  label: string;
  /** Left out for a heading. `yes` or `no` for a choice. */
  answer?: string;
  choice?: 'box_first' | 'box_last' | 'ring';
}

export interface PaperStyle {
  layout: 'beside' | 'under';
  blank: 'line' | 'box' | 'dots';
  printFont: string;
  answerFont: string;
  answerSize: number;
  /** Degrees clockwise. */
  turn: number;
  /** How much darker the far corner is, from 0 to 1. */
  shadow: number;
  /** The photo's longer side, in pixels. */
  side: number;
}

// Generic families, which every machine that can show a web page has.
const PLAIN: PaperStyle = {
  layout: 'beside',
  blank: 'line',
  printFont: 'sans-serif',
  answerFont: 'serif',
  answerSize: 34,
  turn: 0,
  shadow: 0.2,
  side: 2000,
};

const [WIDTH, HEIGHT, MARGIN, PRINT_SIZE] = [1414, 2000, 110, 28];
const PEN = '#1d2b6b';

function text(
  content: string,
  x: number,
  y: number,
  font: string,
  size: number,
  fill = '#111',
): string {
  return `<text x="${x}" y="${y}" font-family="${font}" font-size="${size}" fill="${fill}">${escape(content)}</text>`;
}

function stroke(shape: string, colour = '#222'): string {
  return `<${shape} fill="none" stroke="${colour}" stroke-width="${colour === PEN ? 3 : 2}"/>`;
}

async function printedWidth(content: string, font: string): Promise<number> {
  const image = sharp({ text: { text: escape(content), font: `${font}, ${PRINT_SIZE}`, dpi: 72 } });
  return (await image.metadata()).width;
}

function drawChoice(
  { answer, choice }: PaperLine,
  left: number,
  y: number,
  font: string,
): string[] {
  return ['Yes', 'No'].flatMap((option, at) => {
    const x = left + at * 150;
    const picked = option.toLowerCase() === answer;
    if (choice === 'ring') {
      const ring = stroke(`ellipse cx="${x + 22}" cy="${y - 10}" rx="44" ry="26"`, PEN);
      return [text(option, x, y, font, PRINT_SIZE), picked ? ring : ''];
    }
    const [boxX, wordX] = choice === 'box_first' ? [x, x + 40] : [x + 60, x];
    return [
      stroke(`rect x="${boxX}" y="${y - 24}" width="26" height="26"`),
      text(option, wordX, y, font, PRINT_SIZE),
      picked ? stroke(`path d="M${boxX + 5} ${y - 13} l7 10 l18 -28"`, PEN) : '',
    ];
  });
}

function drawBlank(answer: string, x: number, y: number, style: PaperStyle): string[] {
  const length = WIDTH - MARGIN - x;
  const shapes = {
    line: `path d="M${x} ${y + 4} h${length}"`,
    dots: `path d="M${x} ${y + 4} h${length}" stroke-dasharray="3 6"`,
    box: `rect x="${x}" y="${y - 42}" width="${length}" height="62"`,
  };
  return [
    stroke(shapes[style.blank]),
    text(answer, x + 16, y - 2, style.answerFont, style.answerSize, PEN),
  ];
}

async function drawPage(lines: PaperLine[], style: PaperStyle): Promise<Buffer> {
  const parts = [text('Riverside Pilates intake form', MARGIN, 150, style.printFont, 46)];
  let y = 250;
  for (const line of lines) {
    parts.push(text(line.label, MARGIN, y, style.printFont, PRINT_SIZE));
    let x = MARGIN + (await printedWidth(line.label, style.printFont)) + 20;
    if (line.answer !== undefined) {
      if (x > 850 || (style.layout === 'under' && !line.choice)) [x, y] = [MARGIN, y + 60];
      parts.push(
        ...(line.choice
          ? drawChoice(line, x + 45, y, style.printFont)
          : drawBlank(line.answer, x, y, style)),
      );
    }
    y += style.layout === 'under' ? 70 : 92;
  }
  return Buffer.from(
    `<svg width="${WIDTH}" height="${HEIGHT}"><rect width="100%" height="100%" fill="#f6f3ea"/>${parts.join('')}</svg>`,
  );
}

/** A JPEG of the page lying on a table, a little blurred and unevenly lit. */
export async function photoOfForm(
  lines: PaperLine[],
  changes: Partial<PaperStyle> = {},
): Promise<Buffer> {
  const style = { ...PLAIN, ...changes };
  const table = { background: '#6b5138' };
  const shadow = `<svg width="${WIDTH}" height="${HEIGHT}"><linearGradient id="s" x2="1" y2="1"><stop stop-opacity="0"/><stop offset="1" stop-opacity="${style.shadow}"/></linearGradient><rect width="100%" height="100%" fill="url(#s)"/></svg>`;
  const page = await sharp(await drawPage(lines, style))
    .composite([{ input: Buffer.from(shadow) }])
    .jpeg({ quality: 95 })
    .toBuffer();
  return sharp(await sharp(page).rotate(style.turn, table).toBuffer())
    .resize(style.side, style.side, { fit: 'inside' })
    .extend({ top: 30, right: 30, bottom: 30, left: 30, ...table })
    .blur(0.7)
    .jpeg({ quality: 75 })
    .toBuffer();
}
