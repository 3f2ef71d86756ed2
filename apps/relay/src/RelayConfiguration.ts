import * as v from 'valibot';

export interface RelayConfiguration {
  host: string;
  port: number;
  natsUrl: URL | null;
  /** Number of reverse proxies that append to `X-Forwarded-For`. With 0, the header is ignored. */
  trustedProxyCount: number;
  maxConnections: number;
  maxConnectionsPerAddress: number;
}

const EnvironmentSchema = v.object({
  HOST: v.optional(v.string(), '127.0.0.1'),
  PORT: v.optional(createIntegerSchema(0, 65_535), '8787'),
  NATS_URL: v.optional(
    v.message(
      v.pipe(v.string(), v.url(), v.regex(/^(nats|tls):\/\//)),
      // The value can contain a password, so the message omits it.
      'must be a nats:// or tls:// URL',
    ),
  ),
  TRUSTED_PROXY_COUNT: v.optional(createIntegerSchema(0, 10), '0'),
  MAX_CONNECTIONS: v.optional(createIntegerSchema(1, 1_000_000), '10000'),
  MAX_CONNECTIONS_PER_ADDRESS: v.optional(createIntegerSchema(1, 1_000_000), '256'),
});

/** Throws an error that names the invalid variable. An empty variable counts as unset. */
export function parseConfiguration(
  environment: Record<string, string | undefined>,
): RelayConfiguration {
  const entries = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const result = v.safeParse(EnvironmentSchema, Object.fromEntries(entries));
  if (!result.success) {
    const [issue] = result.issues;
    throw new Error(`${v.getDotPath(issue)} ${issue.message}`);
  }
  const { output } = result;
  return {
    host: output.HOST,
    port: output.PORT,
    natsUrl: output.NATS_URL ? new URL(output.NATS_URL) : null,
    trustedProxyCount: output.TRUSTED_PROXY_COUNT,
    maxConnections: output.MAX_CONNECTIONS,
    maxConnectionsPerAddress: output.MAX_CONNECTIONS_PER_ADDRESS,
  };
}

function createIntegerSchema(min: number, max: number): v.GenericSchema<string, number> {
  return v.pipe(
    v.string(),
    v.check(
      (text) => /^\d+$/.test(text) && Number(text) >= min && Number(text) <= max,
      (issue) => `must be an integer in [${min}, ${max}], got ${issue.received}`,
    ),
    v.transform(Number),
  );
}
