import { newId } from '../db';
import { digest, newSecret } from '../http';

import { clientFor } from './client';

export const PASSWORD = 'correct horse';

export const newAccount = changes => ({
  name: 'Front desk',
  email: `${newId()}@example.com`,
  password: PASSWORD,
  ...changes,
});

/** A browser and the app behind it: keeps cookies, and posts forms as drawn. */
export function newVisitor(server, connection = {}) {
  const cookies = {};
  const codeVerifier = newSecret();
  const pkce = {
    redirect_uri: 'haulbook://auth',
    state: 'the-state',
    code_challenge: digest(codeVerifier),
    code_challenge_method: 'S256',
  };

  async function send(request) {
    const response = await server.app.inject({
      cookies,
      ...connection,
      ...request,
    });
    for (const { name, value } of response.cookies) cookies[name] = value;
    const { statusCode: status, body: text, headers } = response;
    const code =
      headers.location &&
      new URL(headers.location, 'http://localhost').searchParams.get('code');
    return { status, text, headers, code };
  }

  /** Pass `{}` as the query to open a link cold. */
  function open(address, query = pkce) {
    const url = new URL(address, 'http://localhost');
    for (const pair of Object.entries(query)) url.searchParams.set(...pair);
    return send({ url: url.pathname + url.search });
  }

  function submit({ text }, fields) {
    const hidden = [
      ...text.matchAll(/type="hidden" name="(.*?)" value="(.*?)"/g),
    ].map(match => match.slice(1));
    return send({
      method: 'POST',
      url: /action="(.*?)"/.exec(text)[1],
      headers: {
        ...connection.headers,
        'content-type': 'application/x-www-form-urlencoded',
      },
      payload: new URLSearchParams({
        ...Object.fromEntries(hidden),
        ...fields,
      }).toString(),
    });
  }

  const fill = async (address, fields, query) =>
    submit(await open(address, query), fields);

  async function exchange({ code }) {
    const { token } = await clientFor(server.app).createSession({
      body: { code, codeVerifier },
    });
    return clientFor(server.app, token);
  }

  const enter = async (address, fields) =>
    exchange(await fill(address, fields));

  return { pkce, codeVerifier, open, submit, fill, exchange, enter };
}
