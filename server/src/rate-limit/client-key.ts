import { createHmac } from 'node:crypto';
import ipaddr from 'ipaddr.js';

/** Returns a counter key from which `address` cannot be recovered without `secret`. */
export function deriveClientKey(address: string, secret: string): string {
  return createHmac('sha256', secret).update(normalizeAddress(address)).digest('hex');
}

function normalizeAddress(address: string): string {
  // X-Forwarded-For can hold any text. Invalid values share one counter.
  if (!ipaddr.isValid(address)) {
    return 'invalid';
  }

  // An IPv6 client can choose any address in its /64 network.
  const parsedAddress = ipaddr.process(address);
  return parsedAddress.kind() === 'ipv6'
    ? ipaddr.IPv6.networkAddressFromCIDR(`${address}/64`).toString()
    : parsedAddress.toString();
}
