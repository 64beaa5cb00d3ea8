import { type MutableRedirectUri, type MutableToken, OAuth2Server } from 'oauth2-mock-server';

/** A real OpenID provider on loopback, in Google's place. It signs in whoever it is told to. */
export async function startOpenIdProvider() {
  const provider = new OAuth2Server();
  await provider.issuer.keys.generate('RS256');
  await provider.start(0, '127.0.0.1');
  const issuer = `http://127.0.0.1:${provider.address().port}`;
  provider.issuer.url = issuer;

  let claims: object | 'cancel' = {};
  provider.service.on('beforeAuthorizeRedirect', ({ url }: MutableRedirectUri) => {
    if (claims !== 'cancel') return;
    url.searchParams.delete('code');
    url.searchParams.set('error', 'access_denied');
  });
  provider.service.on('beforeTokenSigning', ({ payload }: MutableToken) => {
    Object.assign(payload, claims);
  });

  return {
    env: { GOOGLE_ISSUER: issuer, GOOGLE_CLIENT_ID: 'pouch', GOOGLE_CLIENT_SECRET: 'secret' },
    service: provider.service,
    /** The claims of the ID tokens from now on, or a person who cancels. */
    answerWith(next: typeof claims) {
      claims = next;
    },
    async whileDown(work: () => Promise<unknown>) {
      const { port } = provider.address();
      await provider.stop();
      await work().finally(async () => {
        await provider.start(port, '127.0.0.1');
        provider.issuer.url = issuer;
      });
    },
    close: () => provider.stop(),
  };
}
