const STYLE = `
  :root { color-scheme: light dark; }
  body { font: 1.0625rem/1.5 system-ui, sans-serif; max-width: 26rem; margin: 20vh auto; padding: 0 1.5rem; text-align: center; }
  h1 { font-size: 1.5rem; line-height: 1.25; }
  button { font: inherit; font-weight: 600; min-height: 3rem; padding: 0 2rem; border: 0; border-radius: 0.75rem; background: #006add; color: #fff; cursor: pointer; }`;

/** Renders a small page for a phone's browser. Neither argument is escaped: pass only constants. */
export function renderHtmlPage(headingHtml: string, bodyHtml: string): string {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>${headingHtml} · Cityvane</title>
<style>${STYLE}</style>
</head>
<body><main><h1>${headingHtml}</h1>${bodyHtml}</main></body>
</html>`;
}
