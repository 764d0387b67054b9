import { generateKeyPairSync, randomUUID } from 'node:crypto';
import type { IncomingMessage } from 'node:http';
import { text } from 'node:stream/consumers';
import Provider, { type InteractionResults } from 'oidc-provider';
import accounts from '../accounts.json';
import { HOST, urlAt } from '../addresses';
import { ports } from '../stack/environment';
import guest from './guest.json';
import { loginPage, redirectPage } from './pages';
import { devSignOn } from './settings';

const { issuer, clientId, redirectUri } = devSignOn(ports);
const appOrigins = [urlAt(ports.app), `http://localhost:${ports.app}`];
const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

const staffPassword = (address: string): string | undefined =>
  Object.values(accounts).find(({ email }) => email === address)?.password;

const provider = new Provider(issuer, {
  clients: [
    {
      client_id: clientId,
      redirect_uris: [redirectUri],
      token_endpoint_auth_method: 'none',
    },
  ],
  jwks: { keys: [privateKey.export({ format: 'jwk' })] },
  cookies: { keys: [randomUUID()] },
  pkce: { required: () => true },
  claims: { email: ['email', 'email_verified'] },
  conformIdTokenClaims: false,
  features: { devInteractions: { enabled: false } },
  clientBasedCORS: (_context, origin) => appOrigins.includes(origin),
  findAccount: (_context, email) => ({
    accountId: email,
    claims: () => ({
      sub: email,
      email,
      email_verified: staffPassword(email) !== undefined,
    }),
  }),
});

/** Null for a wrong password. */
async function outcomeOf(
  request: IncomingMessage,
): Promise<InteractionResults | null> {
  const form = new URLSearchParams(await text(request));
  if (form.has('cancel')) return { error: 'access_denied' };
  const accountId = (form.get('email') ?? '').trim().toLowerCase();
  if (form.get('password') !== (staffPassword(accountId) ?? guest.password))
    return null;
  const grant = new provider.Grant({ accountId, clientId });
  grant.addOIDCScope('openid email');
  return { login: { accountId }, consent: { grantId: await grant.save() } };
}

provider.use(async (context, next) => {
  if (context.path === new URL(redirectUri).pathname) {
    context.body = redirectPage(appOrigins);
  } else if (context.path.startsWith('/interaction/')) {
    const submitted = context.method === 'POST';
    const outcome = submitted && (await outcomeOf(context.req));
    if (outcome)
      context.redirect(
        await provider.interactionResult(context.req, context.res, outcome),
      );
    else context.body = loginPage(submitted);
  } else {
    await next();
  }
});

provider.listen(ports.signOn, HOST);
