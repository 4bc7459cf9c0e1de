import { BROWSER_APP_PATH } from '@haulbook/data';

export const returnAddress = () => location.origin + BROWSER_APP_PATH;

export async function openInBrowser(url: string): Promise<unknown> {
  return location.assign(url);
}

/** In a browser the link is the page's own address. It is then cleared from the history. */
export function listenForLinks(onLink: (params: URLSearchParams) => void) {
  if (location.pathname === BROWSER_APP_PATH && location.search) {
    const params = new URLSearchParams(location.search);
    history.replaceState(null, '', BROWSER_APP_PATH);
    onLink(params);
  }
  return () => {};
}
