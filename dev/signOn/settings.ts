import type { SignOnSettings } from '@typings/signOn';
import { urlAt, type Ports } from '../addresses';

export function devSignOn(ports: Ports): SignOnSettings {
  const issuer = urlAt(ports.signOn);
  return {
    issuer,
    clientId: 'gavelbook',
    redirectUri: `${issuer}/signed-in`,
    providerId: 'oidc.company',
  };
}
