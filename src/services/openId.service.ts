import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, randomBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';
import { Refusal } from '@domain/Refusal';
import { serverAddress } from '@domain/settings';
import { t } from '@domain/text';
import type { SignOnSettings } from '@typings/signOn';

// Hermes has both, but React Native's types leave them out.
declare function atob(base64: string): string;
declare function btoa(bytes: string): string;

const PROVIDER_TIMEOUT = 20_000;

/** What the provider vouches for, in the form that Firebase checks. */
export interface SignOnProof {
  providerId: string;
  idToken: string;
  rawNonce: string;
  email: string | undefined;
}

export interface SignOnAttempt {
  /** The provider's sign-in page. */
  url: string;
  finish(redirectUrl: string): Promise<SignOnProof>;
}

const endpoint = z.string().refine(url => serverAddress.safeParse(url).success);
const secret = (): string => bytesToHex(randomBytes(32));
const digest = (text: string): Uint8Array => sha256(utf8ToBytes(text));

function toBase64Url(bytes: Uint8Array): string {
  return btoa(String.fromCharCode(...bytes))
    .replace(/\+/g, '-')
    .replace(/\//g, '_')
    .replace(/[=]/g, '');
}

function claimsOf(idToken: string): unknown {
  const [, payload] = idToken.replace(/-/g, '+').replace(/_/g, '/').split('.');
  return JSON.parse(
    atob(payload.padEnd(Math.ceil(payload.length / 4) * 4, '=')),
  );
}

function toQuery(fields: Record<string, string>): string {
  return Object.entries(fields)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join('&');
}

function parameterOf(url: string, name: string): string {
  const [, value = ''] = new RegExp(`[?&]${name}=([^&#]*)`).exec(url) ?? [];
  return decodeURIComponent(value);
}

function verified<Shape>(schema: z.ZodType<Shape>, answer: unknown): Shape {
  const parsed = schema.safeParse(answer);
  if (!parsed.success) throw new Refusal(t('people.signOn.unverified'));
  return parsed.data;
}

async function askProvider(
  url: string,
  request?: RequestInit,
): Promise<unknown> {
  const waiting = new AbortController();
  const timer = setTimeout(() => waiting.abort(), PROVIDER_TIMEOUT);
  try {
    const response = await fetch(url, { ...request, signal: waiting.signal });
    return await response.json();
  } catch {
    throw new Refusal(t('people.signIn.unreachable'));
  } finally {
    clearTimeout(timer);
  }
}

/** OpenID Connect's code flow, with PKCE, state and nonce. */
export async function startSignOn({
  issuer,
  clientId,
  redirectUri,
  providerId,
}: SignOnSettings): Promise<SignOnAttempt> {
  const base = serverAddress.parse(issuer);
  const provider = verified(
    z.object({
      issuer: z.literal([base, `${base}/`]),
      authorization_endpoint: endpoint,
      token_endpoint: endpoint,
    }),
    await askProvider(`${base}/.well-known/openid-configuration`),
  );
  const [state, verifier, rawNonce] = [secret(), secret(), secret()];
  const nonce = bytesToHex(digest(rawNonce));
  const client = { client_id: clientId, redirect_uri: redirectUri };
  const expectedClaims = z.object({
    iss: z.literal(provider.issuer),
    aud: z.unknown().refine(audience => [audience].flat().includes(clientId)),
    nonce: z.literal(nonce),
    email: z.string().toLowerCase().optional(),
  });

  async function finish(redirectUrl: string): Promise<SignOnProof> {
    verified(z.literal(state), parameterOf(redirectUrl, 'state'));
    const code = parameterOf(redirectUrl, 'code');
    if (!code) throw new Refusal(t('people.signOn.refused'));
    const { id_token: idToken } = verified(
      z.object({ id_token: z.string() }),
      await askProvider(provider.token_endpoint, {
        method: 'POST',
        headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
        body: toQuery({
          ...client,
          grant_type: 'authorization_code',
          code,
          code_verifier: verifier,
        }),
      }),
    );
    const { email } = verified(expectedClaims, claimsOf(idToken));
    return { providerId, idToken, rawNonce, email };
  }

  const page = provider.authorization_endpoint;
  const query = toQuery({
    ...client,
    response_type: 'code',
    scope: 'openid email',
    // The web view's cookies must not let the finder of a phone back in.
    prompt: 'login',
    state,
    nonce,
    code_challenge: toBase64Url(digest(verifier)),
    code_challenge_method: 'S256',
  });
  return { url: `${page}${page.includes('?') ? '&' : '?'}${query}`, finish };
}
