export interface SignOnSettings {
  /** The OpenID Connect provider's address. */
  issuer: string;
  clientId: string;
  redirectUri: string;
  /** Its id in Firebase Authentication, such as `oidc.company`. */
  providerId: string;
}

/** Fills its parent with the provider's pages, until they lead to `redirectUri`. */
export interface SignOnBrowserProps {
  url: string;
  redirectUri: string;
  onRedirect(url: string): void;
  onError(): void;
}
