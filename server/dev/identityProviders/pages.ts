import type {IncomingMessage} from 'node:http';
import {TEST_PASSWORD} from '../settings.ts';

const STYLES = `
  body { max-width: 340px; margin: 0 auto; padding: 40px 20px; background: #faf8f4; color: #292524; font: 15px system-ui, sans-serif; }
  h1 { margin-bottom: 4px; font-size: 24px; }
  label { display: block; margin: 16px 0; font-weight: 600; }
  input, button { box-sizing: border-box; width: 100%; min-height: 48px; margin-top: 6px; padding: 0 12px; border: 1px solid #78716c; border-radius: 6px; font: inherit; }
  input { font-weight: 400; }
  button { background: #292524; color: white; font-weight: 600; }
  [role=alert] { color: #b91c1c; }`;

export interface Credentials {
  username?: string;
  password?: string;
}

/** The providers have no user list: any address signs in with the test password. */
export function areCredentialsValid({username, password}: Credentials): boolean {
  return Boolean(username) && password === TEST_PASSWORD;
}

/** "ada.king@example.com" becomes "Ada King". */
export function deriveName(email: string): string {
  return email
    .replace(/@.*/, '')
    .replaceAll('.', ' ')
    .replace(/\b\w/g, letter => letter.toUpperCase());
}

function escapeHtml(text: string): string {
  return text.replace(/[&<>"]/g, character => `&#${character.charCodeAt(0)};`);
}

function renderPage(bodyHtml: string): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Company sign-in</title>
<style>${STYLES}</style>
<body>${bodyHtml}</body>
</html>`;
}

export function renderLoginPage(protocolName: string, hasFailed = false): string {
  return renderPage(`
    <h1>Company sign-in</h1>
    <p>A local ${protocolName} provider, for development. The password is <b>${TEST_PASSWORD}</b>.</p>
    <form method="post">
      <label>E-mail address <input name="username" type="email" required></label>
      <label>Password <input name="password" type="password" required></label>
      ${hasFailed ? '<p role="alert">The password is not right.</p>' : ''}
      <button>Sign in</button>
    </form>`);
}

export function renderErrorPage(message: string): string {
  return renderPage(`<p role="alert">${escapeHtml(message)}</p>`);
}

export function renderAutoSubmitPage(url: string, fields: URLSearchParams): string {
  const inputs = [...fields].map(
    ([name, value]) => `<input type="hidden" name="${name}" value="${escapeHtml(value)}">`,
  );
  return renderPage(`
    <form method="post" action="${escapeHtml(url)}">${inputs.join('')}</form>
    <script>document.forms[0].submit()</script>`);
}

/** The preview shows a provider in a frame, where a phone opens the system browser. */
export function isPreviewRequest(request: IncomingMessage): boolean {
  return request.headers['sec-fetch-dest'] === 'iframe';
}

/**
 * A web page cannot observe a redirect to `portico://`. For the preview, the provider therefore sends its response to
 * the server itself, and returns a page that posts the redirect's target to the parent frame.
 */
export async function deliverResponseForPreview(url: string, fields?: URLSearchParams): Promise<string> {
  const response = await fetch(url, {method: fields ? 'POST' : 'GET', body: fields, redirect: 'manual'});
  const callbackUrl = response.headers.get('location');
  return renderPage(`<script>parent.postMessage(${JSON.stringify({callbackUrl})}, '*')</script>`);
}
