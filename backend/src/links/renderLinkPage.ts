import escapeHtml from 'escape-html';

export interface LinkPageContent {
  title: string;
  message: string;
  /** The URL under the app's scheme that the page opens; null if the link is not valid. */
  appUrl: string | null;
  inviteCode: string | null;
}

const STYLE_SHEET = `
  :root { color-scheme: light dark; --background: #f8fafc; --surface: #fff; --border: #e2e8f0; --text: #0f172a; --muted: #5b6b82; }
  @media (prefers-color-scheme: dark) {
    :root { --background: #0f172a; --surface: #1e293b; --border: #2b3a50; --text: #f8fafc; --muted: #a0aec2; }
  }
  * { box-sizing: border-box; margin: 0; }
  body { display: grid; min-height: 100dvh; padding: 20px; background: var(--background); color: var(--text); font: 15px/1.4 Inter, system-ui, sans-serif; }
  main { display: grid; gap: 12px; width: 100%; max-width: 420px; margin: auto; }
  header { position: relative; display: grid; gap: 8px; padding: 24px; border-radius: 24px; overflow: hidden; background: #2563eb; color: #fff; }
  h1 { margin-top: 56px; font-size: 28px; font-weight: 800; line-height: 1.2; letter-spacing: -0.7px; }
  section { display: grid; gap: 4px; padding: 16px; border: 1px solid var(--border); border-radius: 20px; background: var(--surface); text-align: center; }
  h2 { color: var(--muted); font-size: 11px; letter-spacing: 1px; text-transform: uppercase; }
  code { font: 700 32px ui-monospace, monospace; letter-spacing: 2px; user-select: all; }
  a { padding: 15px; border-radius: 16px; background: #2563eb; color: #fff; font-size: 16px; font-weight: 800; text-align: center; text-decoration: none; }
  a:active { opacity: 0.65; }
  small { color: var(--muted); font-size: 13px; text-align: center; }
  .brand { display: flex; align-items: center; gap: 10px; font-size: 20px; font-weight: 800; }
  .court { position: absolute; top: -50px; right: -110px; }
`;

const LOGO_SVG = `<svg aria-hidden="true" width="44" height="44" viewBox="0 0 64 64" stroke-width="7" stroke-linecap="round">
  <rect width="64" height="64" rx="18" fill="#0f172a"/><path d="M18 18L25 25M39 39L46 46" stroke="#fff"/>
  <path d="M18 46L35 29" stroke="#d4f04a"/><circle cx="45" cy="19" r="6.5" fill="#d4f04a"/>
</svg>`;

const COURT_SVG = `<svg aria-hidden="true" class="court" width="300" height="300" viewBox="-135 -135 270 270">
  <path d="M-60 -120H60V120H-60ZM-60 -65H60M-60 65H60M0 -65V65M-66 0H66" transform="rotate(32)" fill="none" stroke="#fff" stroke-opacity="0.18" stroke-width="1.6"/>
</svg>`;

function renderInviteCode(inviteCode: string): string {
  return `<section>
    <h2>Invite code</h2>
    <code>${escapeHtml(inviteCode)}</code>
    <small>You can also type this code in the app, under Groups.</small>
  </section>`;
}

function renderOpenButton(appUrl: string): string {
  return `<a href="${escapeHtml(appUrl)}">Open in Crosscourt</a>
  <small>Don’t have the app? Install Crosscourt on your phone, then open this link again.</small>`;
}

/** Returns a self-contained HTML document. Every field of the content is escaped. */
export function renderLinkPage({ title, message, appUrl, inviteCode }: LinkPageContent): string {
  return `<!doctype html>
<html lang="en-GB">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta property="og:site_name" content="Crosscourt">
  <meta property="og:title" content="${escapeHtml(title)}">
  <meta property="og:description" content="${escapeHtml(message)}">
  ${appUrl === null ? '' : `<meta http-equiv="refresh" content="0; url=${escapeHtml(appUrl)}">`}
  <title>${escapeHtml(title)} · Crosscourt</title>
  <style>${STYLE_SHEET}</style>
</head>
<body>
<main>
  <header>
    ${COURT_SVG}
    <div class="brand">${LOGO_SVG}Crosscourt</div>
    <h1>${escapeHtml(title)}</h1>
    <p>${escapeHtml(message)}</p>
  </header>
  ${inviteCode === null ? '' : renderInviteCode(inviteCode)}
  ${appUrl === null ? '' : renderOpenButton(appUrl)}
</main>
</body>
</html>`;
}
