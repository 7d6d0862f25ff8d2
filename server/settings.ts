import path from 'node:path';

export interface ProviderSettings {
  id: string;
  name: string;
  issuer: URL;
  clientId: string;
  clientSecret?: string;
}

export interface Settings {
  host: string;
  port: number;
  dataDir: string;
  databaseUrl?: string;
  /** The folder of the built web app. */
  webDir: string;
  /** The addresses of the proxies whose X-Forwarded-For is believed. */
  trustProxy: string | false;
  logLevel: string;
  /** Who gets an account without the operator: anyone, those whom a provider vouches for, or nobody. */
  signUp: (typeof SIGN_UP)[number];
  providers: ProviderSettings[];
}

/** A mistake of the operator's, which is reported without a stack trace. */
export class UsageError extends Error {}

type Environment = Readonly<Record<string, string | undefined>>;

const LOOPBACK = ['localhost', '127.0.0.1', '[::1]'];
const SIGN_UP = ['open', 'providers', 'closed'] as const;
const LOG_LEVELS = ['silent', 'error', 'warn', 'info', 'debug'];

function readProvider(env: Environment, key: string): ProviderSettings {
  const prefix = `OIDC_${key}_`;
  const issuer = URL.parse(env[`${prefix}ISSUER`]!);
  if (!issuer || (issuer.protocol !== 'https:' && !LOOPBACK.includes(issuer.hostname))) {
    throw new UsageError(`${prefix}ISSUER must be an https address.`);
  }
  const clientId = env[`${prefix}CLIENT_ID`];
  if (!clientId) throw new UsageError(`${prefix}CLIENT_ID is missing.`);
  const id = key.toLowerCase();
  const name = env[`${prefix}NAME`] || key[0] + id.slice(1);
  return { id, name, issuer, clientId, clientSecret: env[`${prefix}CLIENT_SECRET`] || undefined };
}

export function readSettings(env: Environment): Settings {
  const port = Number(env.PORT || 3000);
  if (!Number.isInteger(port) || port < 0 || port > 65_535) throw new UsageError('PORT must be from 0 to 65535.');
  const logLevel = env.LOG_LEVEL || 'info';
  if (!LOG_LEVELS.includes(logLevel)) throw new UsageError(`LOG_LEVEL must be one of ${LOG_LEVELS.join(', ')}.`);
  const signUp = SIGN_UP.find((known) => known === (env.SIGN_UP || 'open'));
  if (!signUp) throw new UsageError(`SIGN_UP must be one of ${SIGN_UP.join(', ')}.`);
  const providerKeys = Object.keys(env).flatMap((name) => (env[name] && /^OIDC_(\w+)_ISSUER$/.exec(name)?.[1]) || []);
  return {
    host: env.HOST || '127.0.0.1',
    port,
    dataDir: path.resolve(env.DATA_DIR || 'data'),
    databaseUrl: env.DATABASE_URL || undefined,
    webDir: path.resolve(env.WEB_DIR || path.join(__dirname, '..', 'dist')),
    trustProxy: env.TRUST_PROXY || false,
    logLevel,
    signUp,
    providers: providerKeys.sort().map((key) => readProvider(env, key)),
  };
}
