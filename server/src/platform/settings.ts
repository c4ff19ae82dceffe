import {readFileSync} from 'node:fs';
import {resolve} from 'node:path';
import {ValidationError, number, object, string, type InferType, type Schema} from 'yup';

export type Environment = Record<string, string | undefined>;

export interface Settings {
  databaseUrl: string;
  databasePoolSize: number;
  host: string;
  port: number;
  mediaDir: string;
  /** Keys the hashes of PINs and deleted accounts, and signs links. */
  secret: string;
  tls?: {cert: Buffer; key: Buffer};
  /** Addresses or subnets of the proxies whose X-Forwarded headers are believed. */
  trustedProxies: string[];
  /** Hosts that webhooks and clip downloads may reach though they are private or plain http. */
  allowedHosts: string[];
  logLevel: string;
}

/** Its message tells the operator what to change. */
export class SettingsError extends Error {}

export function readEnvironment<S extends Schema>(
  schema: S,
  environment: Environment,
): InferType<S> {
  const filled = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  try {
    return schema.validateSync(filled, {abortEarly: false, stripUnknown: true}) as unknown;
  } catch (error) {
    throw ValidationError.isError(error) ? new SettingsError(error.errors.join('\n')) : error;
  }
}

const SECRET_ADVICE =
  'Set SECRET to at least 32 random characters, such as `openssl rand -hex 32`.';

export const databaseUrlSetting = string().required(
  'Set DATABASE_URL, such as postgres://user:password@host:5432/vanside.',
);

export const secretSetting = string()
  .required(SECRET_ADVICE)
  .test('strong', SECRET_ADVICE, secret => secret.length >= 32 && new Set(secret).size >= 10);

const wholeSetting = (name: string, min: number, max: number) => {
  const advice = `${name} must be a whole number from ${min} to ${max}.`;
  return number().typeError(advice).integer(advice).min(min, advice).max(max, advice);
};

const serverEnvironment = object({
  DATABASE_URL: databaseUrlSetting,
  DATABASE_POOL_SIZE: wholeSetting('DATABASE_POOL_SIZE', 2, 200).default(10),
  HOST: string().default('0.0.0.0'),
  PORT: wholeSetting('PORT', 0, 65_535).default(8443),
  MEDIA_DIR: string().required('Set MEDIA_DIR to the folder that holds photos and clips.'),
  SECRET: secretSetting,
  TLS_CERT_FILE: string(),
  TLS_KEY_FILE: string(),
  TRUSTED_PROXIES: string(),
  ALLOWED_HOSTS: string(),
  LOG_LEVEL: string().oneOf(['info', 'warn', 'error', 'silent']).default('info'),
}).test(
  'encrypted',
  'All traffic must be encrypted. Set TLS_CERT_FILE and TLS_KEY_FILE, or name the proxy that serves HTTPS in TRUSTED_PROXIES.',
  ({TLS_CERT_FILE, TLS_KEY_FILE, TRUSTED_PROXIES}) =>
    Boolean(
      TLS_CERT_FILE || TLS_KEY_FILE
        ? TLS_CERT_FILE && TLS_KEY_FILE
        : commaList(TRUSTED_PROXIES).length,
    ),
);

function commaList(text = ''): string[] {
  return text
    .split(',')
    .map(item => item.trim().toLowerCase())
    .filter(Boolean);
}

export function readSettings(environment: Environment): Settings {
  const values = readEnvironment(serverEnvironment, environment);
  const {TLS_CERT_FILE: certFile, TLS_KEY_FILE: keyFile} = values;
  return {
    databaseUrl: values.DATABASE_URL,
    databasePoolSize: values.DATABASE_POOL_SIZE,
    host: values.HOST,
    port: values.PORT,
    mediaDir: resolve(values.MEDIA_DIR),
    secret: values.SECRET,
    tls:
      certFile && keyFile ? {cert: readFileSync(certFile), key: readFileSync(keyFile)} : undefined,
    trustedProxies: commaList(values.TRUSTED_PROXIES),
    allowedHosts: commaList(values.ALLOWED_HOSTS),
    logLevel: values.LOG_LEVEL,
  };
}
