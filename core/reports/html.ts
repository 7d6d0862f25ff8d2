import escapeHtml from 'escape-html';

/** Markup that the `markup` tag has made, and so is safe to put into more. */
export class Html {
  constructor(readonly text: string) {}
}

type Fragment = Html | string | number | false | undefined | readonly Fragment[];

function textOf(part: Fragment): string {
  if (part instanceof Html) return part.text;
  if (typeof part === 'object') return part.map(textOf).join('');
  return part === false || part === undefined ? '' : escapeHtml(String(part));
}

/** A template tag that escapes every value, so that users' text stays text. */
export function markup(strings: TemplateStringsArray, ...parts: Fragment[]): Html {
  let text = strings[0]!;
  for (let index = 0; index < parts.length; index++) text += textOf(parts[index]) + strings[index + 1]!;
  return new Html(text);
}
