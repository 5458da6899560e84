const HTML_ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

/** The colours are those of the app's day and night themes. */
const STYLES = `
:root {
  color-scheme: light dark;
  --background: #f8fafc; --surface: #fff; --text: #0f172a; --secondary-text: #475569;
  --primary: #0369a1; --error: #dc2626; --on-fill: #fff; --border: #cbd5e1;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #0f172a; --surface: #1e293b; --text: #f1f5f9; --secondary-text: #94a3b8;
    --primary: #cbd5e1; --error: #f87171; --on-fill: #0f172a; --border: #334155;
  }
}
* { box-sizing: border-box; margin: 0; }
body {
  max-width: 34rem; margin: auto; padding: 1rem; overflow-wrap: anywhere;
  background: var(--background); color: var(--text); font: 1rem/1.5 system-ui, sans-serif;
}
header { display: flex; align-items: center; gap: 0.75rem; padding: 0.5rem 0 1.5rem; font-weight: 700; }
header svg { width: 2.5rem; border-radius: 0.5rem; background: #0369a1; }
main, form, section, ul { display: grid; gap: 0.5rem; }
main { gap: 1rem; }
form, section { padding: 1rem; border: 1px solid var(--border); border-radius: 0.75rem; background: var(--surface); }
h1 { font-size: 1.5rem; line-height: 1.25; }
h2, label { font-size: 1rem; font-weight: 600; }
ul { padding-left: 1.25rem; }
p, li { color: var(--secondary-text); }
strong { color: var(--text); }
input, button, a { width: 100%; min-height: 3rem; padding: 0.75rem; border-radius: 0.5rem; font: inherit; }
input { border: 1px solid var(--secondary-text); background: var(--background); color: inherit; }
input[aria-invalid='true'] { border: 2px solid var(--error); }
[role='alert'] { color: var(--error); }
button, a { border: 0; background: none; color: var(--primary); font-weight: 600; text-align: center; text-decoration: none; cursor: pointer; }
button:active, a:active { opacity: 0.7; }
.primary, .danger { margin-top: 0.5rem; background: var(--primary); color: var(--on-fill); }
.danger { background: var(--error); }`;

const LOGO = `
<svg viewBox="0 0 1024 1024" aria-hidden="true">
  <path fill="#fff" d="M536 150C690 290 776 470 790 660H536Z"/>
  <path fill="#bae6fd" d="M492 230V660H236Z"/>
  <path fill="none" stroke="#f59e0b" stroke-width="48" d="M248 830l132-84 132 84 132-84 132 84"/>
</svg>`;

/** Makes `text` safe inside an element or a quoted attribute. */
export function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => HTML_ENTITIES[character]);
}

export function renderLayout(title: string, contentHtml: string): string {
  return `<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${escapeHtml(title)} – Luffline</title>
    <style>${STYLES}</style>
  </head>
  <body>
    <header>${LOGO}Luffline</header>
    <main><h1>${escapeHtml(title)}</h1>${contentHtml}</main>
  </body>
</html>`;
}
