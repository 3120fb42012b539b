export const placeholders = ['first_name', 'class', 'date', 'time', 'studio', 'link'] as const;
export type Placeholder = (typeof placeholders)[number];
export type PlaceholderValues = Partial<Record<Placeholder, string>>;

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

/** The placeholders that an audience of this type can fill. */
export function placeholdersFor(audienceType: string): Placeholder[] {
  const ofAClass = audienceType === 'class' || audienceType === 'session';
  return ofAClass ? [...placeholders] : ['first_name', 'studio', 'link'];
}

/** One pass, so a value that looks like a placeholder stays as it is. */
export function fillPlaceholders(body: string, values: PlaceholderValues): string {
  return body.replace(MARK, (mark, typed: string) => {
    const name = placeholderNamed(typed);
    return (name && values[name]) ?? mark;
  });
}
