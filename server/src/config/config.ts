import { z } from 'zod';

/** An abstract class, so that it is both the type and the injection token. */
export abstract class Config {
  abstract databaseUrl: string;
  abstract host?: string;
  abstract port: number;
  abstract publicUrl: string;
  abstract authCodeSecret: string;
  abstract smtpUrl: string;
  abstract mailFrom: string;
  abstract smsGatewayUrl?: string;
  /** The number of proxies in front of the server, or their addresses and CIDR ranges. */
  abstract trustProxy?: number | string[];
}

const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
});

const proxyAddressSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

const trustProxySchema = z.union(
  [
    z.string().regex(/^\d$/).transform(Number),
    z
      .string()
      .transform((addresses) => addresses.split(',').map((address) => address.trim()))
      .pipe(z.array(proxyAddressSchema)),
  ],
  'must be a hop count from 0 to 9, or a comma-separated list of IP addresses and CIDR ranges',
);

/** `fetch` rejects such a URL. */
const URL_WITH_CREDENTIALS = /^https?:\/\/[^/?#]*@/i;

const PORT_MESSAGE = 'must be an integer between 0 and 65535';

const environmentSchema = databaseEnvironmentSchema.extend({
  PORT: z.coerce
    .number(PORT_MESSAGE)
    .int(PORT_MESSAGE)
    .min(0, PORT_MESSAGE)
    .max(65_535, PORT_MESSAGE)
    .default(3000),
  HOST: z.string().optional(),
  PUBLIC_URL: z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' }),
  AUTH_CODE_SECRET: z.string().min(32, 'must have at least 32 characters'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string().includes('@', 'must contain an e-mail address'),
  SMS_GATEWAY_URL: z
    .url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' })
    .refine((url) => !URL_WITH_CREDENTIALS.test(url), 'must not contain a user name or password')
    .optional(),
  TRUST_PROXY: trustProxySchema.optional(),
});

/** The error names variables and never their values, which include secrets. */
function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.output<Schema> {
  const variables = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value !== ''),
  );
  const result = schema.safeParse(variables);
  if (result.success) return result.data;

  const problems = result.error.issues.map(({ path, message }) => {
    const variableName = String(path[0]);
    return `${variableName} ${variableName in variables ? message : 'is required'}`;
  });
  throw new Error(`Invalid configuration: ${problems.join('; ')}`);
}

export function loadDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(databaseEnvironmentSchema, environment).DATABASE_URL;
}

export function loadConfig(environment: NodeJS.ProcessEnv): Config {
  const variables = parseEnvironment(environmentSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    host: variables.HOST,
    port: variables.PORT,
    publicUrl: variables.PUBLIC_URL.replace(/\/$/, ''),
    authCodeSecret: variables.AUTH_CODE_SECRET,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    smsGatewayUrl: variables.SMS_GATEWAY_URL,
    trustProxy: variables.TRUST_PROXY,
  };
}
