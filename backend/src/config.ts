import {attempt, omitBy} from 'es-toolkit';
import {existsSync, readFileSync} from 'node:fs';
import {createSecureContext} from 'node:tls';
import proxyAddress from 'proxy-addr';
import * as z from 'zod';

const LOOPBACK_HOST_PATTERN = /^(localhost|::1|127(\.\d+){3})$/;

interface Config {
  databaseUrl: string;
  host: string;
  port: number;
  tls: {cert: Buffer; key: Buffer} | null;
  /** The addresses or subnets whose X-Forwarded-For header is trusted. */
  trustedProxies: string[];
  smtp: {url: string; from: string} | null;
  /** The origin that e-mails link to. */
  publicUrl: string | null;
  logLevel: string;
}

/** Its message is one sentence for the operator that names the environment variable. */
export class ConfigError extends Error {}

const fileSchema = z.string().transform((filePath, context) => {
  const [, content] = attempt(() => readFileSync(filePath));
  if (!content) {
    context.addIssue('must be the path of a readable PEM file');
  }
  return content ?? z.NEVER;
});

const PORT_MESSAGE = 'must be a whole number from 0 to 65535';

const environmentSchema = z.object({
  DATABASE_URL: z
    .string(
      'must be set, for example to postgres://user:password@localhost/chalkmark',
    )
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  HOST: z.string().optional(),
  PORT: z.coerce
    .number(PORT_MESSAGE)
    .int(PORT_MESSAGE)
    .min(0, PORT_MESSAGE)
    .max(65_535, PORT_MESSAGE)
    .default(3000),
  TLS_CERT_FILE: fileSchema.optional(),
  TLS_KEY_FILE: fileSchema.optional(),
  TRUSTED_PROXY: z
    .string()
    .transform(list => list.split(',').map(address => address.trim()))
    .refine(
      addresses => attempt(() => proxyAddress.compile(addresses))[0] === null,
      'must list IP addresses or subnets, separated by commas',
    )
    .default([]),
  SMTP_URL: z
    .url({
      protocol: /^smtps?$/,
      error: 'must be an smtp:// or smtps:// address',
    })
    .optional(),
  MAIL_FROM: z
    .string()
    .includes('@', 'must contain an e-mail address')
    .optional(),
  PUBLIC_URL: z
    .url({
      protocol: /^https?$/,
      error: 'must be an address such as https://scores.example.org',
    })
    .transform(url => new URL(url).origin)
    .optional(),
  LOG_LEVEL: z
    .enum(
      ['debug', 'info', 'warn', 'error'],
      'must be debug, info, warn or error',
    )
    .default('info'),
});

type Environment = z.output<typeof environmentSchema>;

function assertSetTogether(
  environment: Environment,
  first: keyof Environment,
  second: keyof Environment,
): void {
  if (!environment[first] !== !environment[second]) {
    const [setName, missingName] = environment[first]
      ? [first, second]
      : [second, first];
    throw new ConfigError(`${missingName} must be set when ${setName} is.`);
  }
}

function readTls({
  TLS_CERT_FILE: cert,
  TLS_KEY_FILE: key,
}: Environment): Config['tls'] {
  if (!cert || !key) {
    return null;
  }
  const [error] = attempt<unknown, Error>(() =>
    createSecureContext({cert, key}),
  );
  if (error) {
    throw new ConfigError(
      `TLS_CERT_FILE and TLS_KEY_FILE must hold a PEM certificate and its key (${error.message}).`,
    );
  }
  return {cert, key};
}

/** An empty variable counts as unset. */
export function parseConfig(variables: NodeJS.ProcessEnv): Config {
  const {data: environment, error} = environmentSchema.safeParse(
    omitBy(variables, value => value === ''),
  );
  if (error) {
    throw new ConfigError(
      error.issues
        .map(issue => `${String(issue.path[0])} ${issue.message}.`)
        .join(' '),
    );
  }
  assertSetTogether(environment, 'TLS_CERT_FILE', 'TLS_KEY_FILE');
  assertSetTogether(environment, 'SMTP_URL', 'MAIL_FROM');

  const tls = readTls(environment);
  const host = environment.HOST ?? (tls ? '0.0.0.0' : '127.0.0.1');
  if (
    !tls &&
    environment.TRUSTED_PROXY.length === 0 &&
    !LOOPBACK_HOST_PATTERN.test(host)
  ) {
    throw new ConfigError(
      'HOST must be a loopback address unless TLS_CERT_FILE and TLS_KEY_FILE, or TRUSTED_PROXY, are set.',
    );
  }
  const {SMTP_URL: smtpUrl, MAIL_FROM: from} = environment;
  return {
    databaseUrl: environment.DATABASE_URL,
    host,
    port: environment.PORT,
    tls,
    trustedProxies: environment.TRUSTED_PROXY,
    smtp: smtpUrl && from ? {url: smtpUrl, from} : null,
    publicUrl: environment.PUBLIC_URL ?? null,
    logLevel: environment.LOG_LEVEL,
  };
}

/** Reads the environment. A `.env` file in the working directory supplies the variables that are not set. */
export function loadConfig(): Config {
  if (existsSync('.env')) {
    process.loadEnvFile('.env');
  }
  return parseConfig(process.env);
}
