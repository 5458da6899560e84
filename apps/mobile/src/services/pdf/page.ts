import { THEMES } from '@/theme/palettes';

import { createMarkup, type Content, type Markup } from './markup';

const { colors } = THEMES.day;

// The body is a little shorter than A4 and clips its content, so there is never a second page.
const STYLES = createMarkup`
  @page { size: A4; margin: 0; }
  * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; }
  body { display: flex; flex-direction: column; width: 210mm; height: 290mm; padding: 11mm 12mm 3mm;
    font: 9pt/1.35 -apple-system, Roboto, Helvetica, Arial, sans-serif; color: ${colors.text};
    overflow-wrap: anywhere; -webkit-text-size-adjust: none; }
  main { flex: 1; min-height: 0; overflow: hidden; }
  h1 { font-size: 17pt; }
  h2 { margin: 4mm 0 1.5mm; border-bottom: 1px solid ${colors.border}; font-size: 8pt;
    letter-spacing: 0.4pt; text-transform: uppercase; color: ${colors.primary}; }
  p { margin-bottom: 1mm; }
  small, footer, th { font-size: 8pt; color: ${colors.secondaryText}; }
  svg { display: block; width: 100%; margin-top: 4mm; border-radius: 2mm; background: ${colors.water}; }
  table { width: 100%; border-collapse: collapse; }
  th, td { padding: 0.5mm 3mm 0.5mm 0; text-align: left; vertical-align: top; white-space: nowrap; }
  td:last-child { white-space: normal; }
  .columns { display: flex; gap: 6mm; }
  .columns > div { flex: 1; min-width: 0; }
  .bar-labels { display: flex; justify-content: space-between; }
  .bar { height: 2mm; margin-bottom: 1.5mm; border-radius: 1mm; background: ${colors.primary}; }
  .bar.gain { border: 0.4mm solid ${colors.success}; background: none; }
  .user-text { display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 6;
    overflow: hidden; white-space: pre-line; }`;

interface Page {
  title: string;
  subtitle: string;
  body: Content;
  footer: string;
}

/** Returns the HTML of one A4 page. */
export function renderPage({ title, subtitle, body, footer }: Page): string {
  return createMarkup`<!DOCTYPE html><html lang="en-GB">
    <head><meta charset="utf-8"><title>${title}</title><style>${STYLES}</style></head>
    <body><h1>${title}</h1><p>${subtitle}</p><main>${body}</main><footer>${footer}</footer></body>
    </html>`.html;
}

/** Returns null if `content` is empty. */
export function renderSection(title: string, content: Content[]): Markup | null {
  return content.length > 0 ? createMarkup`<h2>${title}</h2>${content}` : null;
}

/** Gives each of `columns` that is not null an equal width. */
export function renderColumns(columns: Content[]): Markup {
  const cells = columns.map((column) => column !== null && createMarkup`<div>${column}</div>`);
  return createMarkup`<div class="columns">${cells}</div>`;
}

export function renderParagraph(text: string): Markup {
  return createMarkup`<p>${text}</p>`;
}

/** Keeps the line breaks of `text`, and ends it with an ellipsis after six lines. */
export function renderUserText(text: string): Markup {
  return createMarkup`<p class="user-text">${text}</p>`;
}

/** `fraction` is the length of the bar, in [-1, 1]. A negative one is a gain, and is outlined. */
export function renderBar(name: string, value: string, fraction: number): Markup {
  return createMarkup`<div class="bar-labels"><span>${name}</span><b>${value}</b></div>
    <div class="${fraction < 0 ? 'bar gain' : 'bar'}" style="width: ${(100 * Math.abs(fraction)).toFixed(1)}%"></div>`;
}

/** Only the last column wraps. */
export function renderTable(headings: string[], rows: string[][]): Markup {
  const renderRow = (cells: string[]): Markup =>
    createMarkup`<tr>${cells.map((cell) => createMarkup`<td>${cell}</td>`)}</tr>`;
  const headingCells = headings.map((heading) => createMarkup`<th>${heading}</th>`);
  return createMarkup`<table><thead><tr>${headingCells}</tr></thead>${rows.map(renderRow)}</table>`;
}
