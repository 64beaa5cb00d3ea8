import { isLoopback } from '@pouch/shared/hosts';
import { emailSchema } from '@pouch/shared/sign-in/schemas';
import * as openid from 'openid-client';
import { z } from 'zod';
import type { Config } from '../../config/config';

export const CALLBACK_PATH = '/sign-in/google/callback';
const TIMEOUT_SECONDS = 6;

/** What one visit to Google must come back with. */
interface VisitSecrets {
  state: string;
  nonce: string;
  pkceVerifier: string;
}

export interface GoogleIdentity {
  subject: string;
  email: string;
  /** Google runs the mailbox. Any other "verified" address may have changed hands since. */
  isVouchedFor: boolean;
}

const claimsSchema = z.object({
  sub: z.string().regex(/^[ -~]{1,255}$/),
  email: emailSchema,
  email_verified: z.unknown().optional(),
  hd: z.string().optional(),
});

/** The OpenID Connect side of Google sign-in. Anything it throws means "try again". */
export function connectGoogle(settings: NonNullable<Config['google']>, publicUrl: string) {
  const issuer = new URL(settings.issuer);
  const redirectUri = publicUrl + CALLBACK_PATH;
  // Without the first, openid-client trusts TLS in place of the ID token's signature.
  const execute = [openid.enableNonRepudiationChecks];
  if (isLoopback(issuer.hostname)) execute.push(openid.allowInsecureRequests);

  let discovered: openid.Configuration | undefined;
  // On first use, so that the server starts while Google is down.
  const discover = async () =>
    (discovered ??= await openid.discovery(
      issuer,
      settings.clientId,
      settings.clientSecret,
      undefined,
      { execute, timeout: TIMEOUT_SECONDS },
    ));

  return {
    async signInPage({ state, nonce, pkceVerifier }: VisitSecrets) {
      return openid.buildAuthorizationUrl(await discover(), {
        redirect_uri: redirectUri,
        scope: 'openid email',
        // A tap is always needed, so nothing on the phone can sign in unseen.
        prompt: 'select_account',
        state,
        nonce,
        code_challenge: await openid.calculatePKCECodeChallenge(pkceVerifier),
        code_challenge_method: 'S256',
      }).href;
    },

    async identify(visit: VisitSecrets, callbackQuery: string): Promise<GoogleIdentity> {
      const tokens = await openid.authorizationCodeGrant(
        await discover(),
        new URL(`${redirectUri}?${callbackQuery}`),
        {
          expectedState: visit.state,
          expectedNonce: visit.nonce,
          pkceCodeVerifier: visit.pkceVerifier,
        },
      );
      const { sub, email, email_verified, hd } = claimsSchema.parse(tokens.claims());
      const isGoogleMailbox = email.endsWith('@gmail.com') || Boolean(hd);
      return { subject: sub, email, isVouchedFor: email_verified === true && isGoogleMailbox };
    },
  };
}
