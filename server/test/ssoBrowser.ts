import {TEST_PASSWORD} from '../dev/settings.ts';

const MAX_REQUEST_COUNT = 12;

function readAttribute(tag, name) {
  return new RegExp(`\\s${name}="([^"]*)"`).exec(tag)?.[1].replaceAll('&amp;', '&');
}

function createFormSubmission(html, pageUrl, username) {
  const formTag = /<form[^>]*>/.exec(html)?.[0];
  if (!formTag) {
    throw new Error(`${pageUrl} returned neither a redirect nor a form: ${html}`);
  }
  const credentials = {username, password: TEST_PASSWORD};
  const fields = [...html.matchAll(/<input[^>]*\sname="([^"]*)"[^>]*>/g)].map(([tag, name]) => [
    name,
    credentials[name] ?? readAttribute(tag, 'value'),
  ]);
  return {url: new URL(readAttribute(formTag, 'action') ?? '', pageUrl).href, body: new URLSearchParams(fields)};
}

/**
 * Acts as the system browser: keeps cookies, follows redirects and submits each form.
 * Resolves with the first URL that starts with `finalUrlPrefix`, without requesting it.
 */
export async function signInAtProvider(authorizationUrl, username, finalUrlPrefix = 'portico://') {
  const cookies = new Map();
  let request = {url: authorizationUrl};
  for (let requestCount = 0; requestCount < MAX_REQUEST_COUNT; requestCount += 1) {
    const {url, body} = request;
    if (url.startsWith(finalUrlPrefix)) {
      return url;
    }
    const headers = {Cookie: [...cookies.values()].join('; '), Connection: 'close'};
    const response = await fetch(url, {method: body ? 'POST' : 'GET', body, headers, redirect: 'manual'});
    response.headers.getSetCookie().forEach(cookie => cookies.set(cookie.split('=')[0], cookie.split(';')[0]));
    const html = await response.text();
    const location = response.headers.get('location');
    request = location ? {url: new URL(location, url).href} : createFormSubmission(html, url, username);
  }
  throw new Error(`no redirect to ${finalUrlPrefix} within ${MAX_REQUEST_COUNT} requests`);
}
