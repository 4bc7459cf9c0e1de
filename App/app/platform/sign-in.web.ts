import { BROWSER_APP_PATH } from '@haulbook/data';

export const returnAddress = () => location.origin + BROWSER_APP_PATH;

export async function openInBrowser(url: string): Promise<unknown> {
  return location.assign(url);
}

// In a browser the link is the page's own address. It is taken as the page loads,
// before navigation rewrites it, and leaves no code in the history.
const arrival = location.pathname === BROWSER_APP_PATH && location.search;
if (arrival) history.replaceState(null, '', BROWSER_APP_PATH);

export function listenForLinks(onLink: (params: URLSearchParams) => void) {
  if (arrival) onLink(new URLSearchParams(arrival));
  return () => {};
}
