/** Where the hosted pages send a phone's browser after sign-in. */
export const PHONE_REDIRECT_URI = 'haulbook://auth';

/** The browser build's path on its server, and its own return address. */
export const BROWSER_APP_PATH = '/app/';

/**
 * A link to the app with this parameter, whose value is the server's address,
 * asks it to start signing in. Invites and password resets end with one.
 */
export const START_SIGN_IN_PARAM = 'server';
