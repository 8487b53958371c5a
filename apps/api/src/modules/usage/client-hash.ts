import { createHmac } from 'node:crypto';

import { formatUtcDate } from './utc-day.js';

// 24 bits: about 256 IPv4 addresses share each hash, so even the secret does not identify one.
const CLIENT_HASH_BYTES = 3;

/** The date makes one client's hashes unlinkable from day to day. */
export function hashClientAddress(address: string, time: Date, secret: string): string {
  return createHmac('sha256', secret)
    .update(`${formatUtcDate(time)} ${address}`)
    .digest()
    .toString('hex', 0, CLIENT_HASH_BYTES);
}
