/** Increment when a client of the previous version would drop content that it does not know. */
export const SCHEMA_VERSION = 1;

export const PRESENCE_HEARTBEAT_MS = 25_000;
export const PRESENCE_TTL_MS = 60_000;
