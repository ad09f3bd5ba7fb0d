import escapeHtml from "escape-html";

const STYLE = `
  body { max-width: 680px; margin: 0 auto; padding: 16px; background: #f0f4f8; color: #14304f;
    font: 16px/1.5 system-ui, sans-serif }
  details { margin-bottom: 12px; border: 1px solid #e3e9f0; border-radius: 14px; background: #fff;
    overflow: hidden }
  summary { padding: 12px 16px; cursor: pointer }
  small, p { color: #526783 }
  iframe { display: block; width: 100%; height: 560px; border: 0 }`;

function renderMessage({ to, subject, html }, isOpen) {
  return `<details${isOpen ? " open" : ""}>
    <summary><strong>${escapeHtml(subject)}</strong> <small>to ${escapeHtml(to)}</small></summary>
    <iframe sandbox="allow-same-origin" title="${escapeHtml(subject)}" srcdoc="${escapeHtml(html)}"></iframe>
  </details>`;
}

/** Renders the received mail, newest first. A credential request sends two, so two are expanded. */
export function renderInbox(messages) {
  const items = messages.toReversed().map((message, index) => renderMessage(message, index < 2));
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Veranda development inbox</title>
<style>${STYLE}</style>
<h1>Inbox</h1>
<p>Mail sent since the development server started. Reload to update.</p>
${items.join("\n") || "<p>No mail yet. Request credentials or send a message in the app.</p>"}
</html>`;
}
