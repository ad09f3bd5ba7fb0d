import escapeHtml from "escape-html";

// Mail clients support only tables and inline styles reliably.
const TABLE_ATTRIBUTES = 'role="presentation" width="100%" cellpadding="0" cellspacing="0"';
const STYLES = {
  body: "margin:0;padding:24px 12px;background:#f0f4f8",
  card: "max-width:560px;margin:0 auto;color:#14304f;font:16px/1.5 'Open Sans','Segoe UI',Helvetica,Arial,sans-serif",
  header:
    "padding:20px 24px;border-radius:20px 20px 0 0;background:#1864ab;color:#ffffff;font-size:20px;font-weight:700",
  content: "padding:24px;border-radius:0 0 20px 20px;background:#ffffff",
  heading: "margin:0 0 16px;font-size:24px;line-height:1.3",
  paragraph: "margin:0 0 16px;word-break:break-word",
  fields: "margin:8px 0 20px;border-radius:14px;background:#e7f5ff",
  label: "padding-top:12px;color:#526783;font-size:13px",
  value: "font:700 17px/1.5 Menlo,Consolas,monospace;word-break:break-word",
  note: "margin:0;color:#526783;font-size:14px",
};

export function formatGreeting(name) {
  return name ? `Hello ${name},` : "Hello,";
}

/**
 * Renders the same content as a text part and an HTML part. Every input is plain text.
 * @param {{ subject: string, paragraphs: string[], fields: Record<string, string>, note: string }} content
 * @returns {{ subject: string, text: string, html: string }}
 */
export function renderMail(content) {
  return { subject: content.subject, text: renderText(content), html: renderHtml(content) };
}

function renderText({ paragraphs, fields, note }) {
  const fieldLines = Object.entries(fields).map(([label, value]) => `${label}: ${value}`);
  return `${[...paragraphs, fieldLines.join("\n"), note].join("\n\n")}\n`;
}

function renderElement(tagName, style, text) {
  return `<${tagName} style="${style}">${escapeHtml(text).replace(/\r?\n/g, "<br>")}</${tagName}>`;
}

function renderHtml({ subject, paragraphs, fields, note }) {
  const fieldElements = Object.entries(fields).flatMap(([label, value]) => [
    renderElement("div", STYLES.label, label),
    renderElement("div", STYLES.value, value),
  ]);

  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(subject)}</title>
</head>
<body style="${STYLES.body}">
<table ${TABLE_ATTRIBUTES} style="${STYLES.card}">
<tr><td style="${STYLES.header}">Veranda</td></tr>
<tr><td style="${STYLES.content}">
${renderElement("h1", STYLES.heading, subject)}
${paragraphs.map((paragraph) => renderElement("p", STYLES.paragraph, paragraph)).join("\n")}
<table ${TABLE_ATTRIBUTES} style="${STYLES.fields}"><tr><td style="padding:4px 20px 16px">
${fieldElements.join("\n")}
</td></tr></table>
${renderElement("p", STYLES.note, note)}
</td></tr>
</table>
</body>
</html>`;
}
