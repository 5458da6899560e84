import { escapeUTF8 } from 'entities';

/** HTML in which every inserted text has been escaped. */
export interface Markup {
  html: string;
}

export type Content = Markup | string | number | null | false | Content[];

function serializeContent(content: Content): string {
  if (content === null || content === false) return '';
  if (Array.isArray(content)) return content.map(serializeContent).join('');
  return typeof content === 'object' ? content.html : escapeUTF8(String(content));
}

/** A template tag that escapes each value, unless it is already `Markup`. */
export function createMarkup(strings: TemplateStringsArray, ...values: Content[]): Markup {
  return {
    html: strings.map((text, index) => text + serializeContent(values[index] ?? null)).join(''),
  };
}
