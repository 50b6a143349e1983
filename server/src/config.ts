import {tmpdir} from 'node:os';
import path from 'node:path';
import {z} from 'zod';

const countSchema = z.coerce.number().int().min(1).max(1_000_000_000);
const timeoutSchema = z.coerce.number().int().min(1).max(300);

const addressListSchema = z
  .string()
  .transform(list => list.split(',').map(address => address.trim()))
  .pipe(
    z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'Expected an IP address or CIDR range')),
  );

const configSchema = z
  .object({
    DATABASE_URL: z.string('Required').regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL'),
    HOST: z.string().min(1).default('127.0.0.1'),
    PORT: z.string().min(1).transform(Number).pipe(z.int().min(0).max(65_535)).default(3000),
    IMAGE_DIRECTORY: z.string().min(1).default('gallery-images'),
    TMPDIR: z.string().min(1).default(tmpdir),
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
    TRUSTED_PROXIES: addressListSchema.optional(),
    IDLE_TIMEOUT_SECONDS: timeoutSchema.default(30),
    QUERY_TIMEOUT_SECONDS: timeoutSchema.default(5),
    POSTS_PER_AUTHOR_PER_HOUR: countSchema.default(40),
    POSTS_PER_ADDRESS_PER_HOUR: countSchema.default(600),
    REPORTS_PER_AUTHOR_PER_HOUR: countSchema.default(60),
    REPORTS_PER_ADDRESS_PER_HOUR: countSchema.default(300),
    DELETIONS_PER_ADDRESS_PER_HOUR: countSchema.default(300),
    HIDDEN_POSTS_PER_ADDRESS_PER_DAY: countSchema.default(10),
  })
  .transform(variables => ({
    databaseUrl: variables.DATABASE_URL,
    host: variables.HOST,
    port: variables.PORT,
    imageDirectory: path.resolve(variables.IMAGE_DIRECTORY),
    temporaryDirectory: path.resolve(variables.TMPDIR),
    logLevel: variables.LOG_LEVEL,
    trustedProxies: variables.TRUSTED_PROXIES,
    idleTimeoutMs: variables.IDLE_TIMEOUT_SECONDS * 1000,
    queryTimeoutMs: variables.QUERY_TIMEOUT_SECONDS * 1000,
    hiddenPostsPerAddressPerDay: variables.HIDDEN_POSTS_PER_ADDRESS_PER_DAY,
    hourlyLimits: {
      postsPerAuthor: variables.POSTS_PER_AUTHOR_PER_HOUR,
      postsPerAddress: variables.POSTS_PER_ADDRESS_PER_HOUR,
      reportsPerAuthor: variables.REPORTS_PER_AUTHOR_PER_HOUR,
      reportsPerAddress: variables.REPORTS_PER_ADDRESS_PER_HOUR,
      deletionsPerAddress: variables.DELETIONS_PER_ADDRESS_PER_HOUR,
    },
  }));

export type Config = z.output<typeof configSchema>;

/** Throws an error that names each invalid variable and omits its value, which may hold a password. */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  const result = configSchema.safeParse(environment);
  if (!result.success) {
    throw new Error(`Invalid configuration:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
