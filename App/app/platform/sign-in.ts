import { Linking } from 'react-native';

import { PHONE_REDIRECT_URI } from '@haulbook/data';

export const returnAddress = () => PHONE_REDIRECT_URI;

export const openInBrowser = (url: string): Promise<unknown> =>
  Linking.openURL(url);

/** Hears the link that started the app, and any that come while it runs. Returns how to stop. */
export function listenForLinks(onLink: (params: URLSearchParams) => void) {
  const hear = (url: string | null | undefined) => {
    if (url?.startsWith(PHONE_REDIRECT_URI)) onLink(new URL(url).searchParams);
  };
  void Linking.getInitialURL().then(hear);
  const subscription = Linking.addEventListener('url', ({ url }) => hear(url));
  return () => subscription.remove();
}
