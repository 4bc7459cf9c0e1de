import escapeHtml from 'escape-html';

class Html {
  constructor(readonly markup: string) {}
}

export type Content = Html | string | number | false | undefined | Content[];

function toMarkup(content: Content): string {
  if (content instanceof Html) return content.markup;
  if (Array.isArray(content)) return content.map(toMarkup).join('');
  return content === false || content === undefined
    ? ''
    : escapeHtml(String(content));
}

/** Whatever goes in is escaped, unless this tag made it. */
export const html = (parts: TemplateStringsArray, ...contents: Content[]) =>
  new Html(String.raw({ raw: parts }, ...contents.map(toMarkup)));
