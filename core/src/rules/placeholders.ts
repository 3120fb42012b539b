export const placeholders = [
  'first_name',
  'class',
  'date',
  'time',
  'studio',
  'link',
  'my_link',
  'amount',
  'how_to_pay',
] as const;
export type Placeholder = (typeof placeholders)[number];
export type PlaceholderValues = Partial<Record<Placeholder, string>>;

const OF_A_CLASS: readonly Placeholder[] = ['class', 'date', 'time'];

/** These differ from one client to the next. */
export const PERSONAL_PLACEHOLDERS: readonly Placeholder[] = ['first_name', 'my_link', 'amount'];

/** Stands for `{my_link}` wherever a message is shown or kept, until the moment it goes out. */
export const MY_LINK_DUMMY = '[link to their own page]';

export function withMyLink(body: string, url: string): string {
  return body.split(MY_LINK_DUMMY).join(url);
}

/** Doubled braces, the habit of other mail-merge tools, count as single ones. */
const MARK = /\{\{?([^{}]*)\}\}?/g;

const squeezed = (name: string): string => name.toLowerCase().replace(/[\s_-]/g, '');

function placeholderNamed(typed: string): Placeholder | undefined {
  return placeholders.find((name) => squeezed(name) === squeezed(typed));
}

export function placeholdersIn(body: string): Placeholder[] {
  return [...body.matchAll(MARK)].flatMap(([, typed = '']) => placeholderNamed(typed) ?? []);
}

export function placeholderProblem(body: string): string | null {
  const unknown = [...body.matchAll(MARK)].find(([, typed = '']) => !placeholderNamed(typed));
  if (!unknown) return null;
  const known = placeholders.map((name) => `{${name}}`).join(', ');
  return `${unknown[0]} is not a placeholder. Use ${known}.`;
}

/** Such a brace is sent as it is, and is most often a placeholder gone wrong. */
export function hasUnpairedBrace(body: string): boolean {
  return /[{}]/.test(body.replace(MARK, ''));
}

/** The placeholders that an audience of this type can fill. */
export function placeholdersFor(audienceType: string): Placeholder[] {
  const ofAClass = audienceType === 'class' || audienceType === 'session';
  return placeholders.filter((name) => ofAClass || !OF_A_CLASS.includes(name));
}

/** One pass, so a value that looks like a placeholder stays as it is. */
export function fillPlaceholders(body: string, values: PlaceholderValues): string {
  return body.replace(MARK, (mark, typed: string) => {
    const name = placeholderNamed(typed);
    return (name && values[name]) ?? mark;
  });
}
