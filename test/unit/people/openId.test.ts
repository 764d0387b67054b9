import { createHash } from 'node:crypto';
import { startSignOn } from '@services/openId.service';

const issuer = 'https://id.example.test';
const settings = {
  issuer,
  clientId: 'app',
  redirectUri: 'https://app.example.test/done',
  providerId: 'oidc.company',
};
const sha256 = (text, encoding) =>
  createHash('sha256').update(text).digest(encoding);

/** A provider that can answer wrongly, which the real one in the browser tests never does. */
async function signOnWith({ discovery = {}, claims = {}, redirect = {} }) {
  const answers = jest
    .spyOn(globalThis, 'fetch')
    .mockRejectedValue(new Error('Unexpected request'));
  answers.mockResolvedValueOnce(
    Response.json({
      issuer,
      authorization_endpoint: `${issuer}/auth?tenant=1`,
      token_endpoint: `${issuer}/token`,
      ...discovery,
    }),
  );
  const attempt = await startSignOn(settings);
  const asked = Object.fromEntries(new URL(attempt.url).searchParams);
  const payload = {
    iss: issuer,
    aud: 'app',
    nonce: asked.nonce,
    email: 'Ann@Example.test',
    name: 'Zoë 王',
    ...claims,
  };
  answers.mockResolvedValueOnce(
    Response.json({
      id_token: `head.${Buffer.from(JSON.stringify(payload)).toString('base64url')}.signature`,
    }),
  );
  const query = new URLSearchParams({
    state: asked.state,
    code: 'a/b',
    ...redirect,
  });
  const proof = await attempt.finish(`${settings.redirectUri}?${query}`);
  return {
    asked,
    proof,
    exchanged: new URLSearchParams(answers.mock.lastCall[1].body),
  };
}

afterEach(() => jest.restoreAllMocks());

test('the provider’s page is given only hashes of the verifier and the nonce', async () => {
  const { asked, proof, exchanged } = await signOnWith({});
  expect(asked).toMatchObject({
    tenant: '1',
    code_challenge: sha256(exchanged.get('code_verifier'), 'base64url'),
    nonce: sha256(proof.rawNonce, 'hex'),
  });
  expect(exchanged.get('code')).toBe('a/b');
  expect(proof.email).toBe('ann@example.test');
});

test.each([
  { redirect: { state: 'another' } },
  { claims: { nonce: 'another' } },
  { claims: { aud: ['another'] } },
  { claims: { iss: 'https://another.example.test' } },
  { discovery: { token_endpoint: 'http://id.example.test/token' } },
])('%j is refused', async fault => {
  await expect(signOnWith(fault)).rejects.toThrow('could not be verified');
});
