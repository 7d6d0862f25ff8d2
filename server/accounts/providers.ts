import type { FastifyBaseLogger } from 'fastify';
import * as oidc from 'openid-client';
import * as v from 'valibot';
import { displayName } from '../../core/sync/credentials';
import { ApiError, type Provider, type ProviderCode } from '../../core/sync/protocol';
import type { ProviderSettings } from '../settings';

const TIMEOUT_SECONDS = 5;

/** The OpenID Connect providers that the operator has configured. */
export class Providers {
  private readonly discovered = new Map<string, oidc.Configuration>();

  constructor(
    private readonly settings: readonly ProviderSettings[],
    private readonly log: FastifyBaseLogger,
  ) {}

  /** One that cannot be reached is left out, and asked again the next time. */
  async list(): Promise<Provider[]> {
    const offers = this.settings.map(async (provider) => {
      const { id, name, clientId } = provider;
      const configuration = await this.discover(provider).catch((error: Error) => this.note(id, error));
      const authorizationEndpoint = configuration?.serverMetadata().authorization_endpoint;
      return authorizationEndpoint ? [{ id, name, clientId, authorizationEndpoint }] : [];
    });
    return (await Promise.all(offers)).flat();
  }

  /** Exchanges a code for the identity in the provider's ID token. Undefined if the provider does not vouch for one. */
  async identify({ provider: id, code, codeVerifier, redirectUri }: ProviderCode) {
    const provider = this.settings.find((known) => known.id === id);
    if (!provider) throw new ApiError(400, 'badRequest', 'provider is not one that this server offers.');
    try {
      const configuration = await this.discover(provider);
      const grant = { code, code_verifier: codeVerifier, redirect_uri: redirectUri };
      const tokens = await oidc.genericGrantRequest(configuration, 'authorization_code', grant);
      const claims = tokens.claims();
      if (!claims) throw new Error('The provider sent no ID token.');
      const profile = claims.name
        ? claims
        : await oidc.fetchUserInfo(configuration, tokens.access_token, claims.sub).catch(() => claims);
      const name = [profile.name, profile.email].find((text) => text && v.is(displayName, text)) ?? provider.name;
      return { identity: JSON.stringify([claims.iss, claims.sub]), name: name as string };
    } catch (error) {
      return this.note(id, error as Error);
    }
  }

  private async discover({ id, issuer, clientId, clientSecret }: ProviderSettings): Promise<oidc.Configuration> {
    const known = this.discovered.get(id);
    if (known) return known;
    const configuration = await oidc.discovery(issuer, clientId, clientSecret, undefined, {
      timeout: TIMEOUT_SECONDS,
      // The settings allow plain HTTP for loopback only.
      execute: issuer.protocol === 'http:' ? [oidc.allowInsecureRequests] : [],
    });
    this.discovered.set(id, configuration);
    return configuration;
  }

  /** Only the message is logged: the error's cause may hold tokens. */
  private note(provider: string, error: Error): undefined {
    const code = error instanceof oidc.ResponseBodyError ? error.error : undefined;
    this.log.warn({ provider, code, reason: error.message }, 'sign-in provider failed');
    return undefined;
  }
}
