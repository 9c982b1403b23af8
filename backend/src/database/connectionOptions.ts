import type pg from 'pg'

/** Keep-alive probes end a connection whose peer disappeared without closing it. */
export const CONNECTION_OPTIONS: pg.ClientConfig = {
  connectionTimeoutMillis: 10_000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
}
