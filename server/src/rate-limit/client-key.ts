import { createHmac } from 'node:crypto';
import ipaddr from 'ipaddr.js';

/** Returns a counter key from which `address` cannot be recovered without `secret`. */
export function deriveClientKey(address: string, secret: string): string {
  return createHmac('sha256', secret).update(normalizeAddress(address)).digest('hex');
}

function normalizeAddress(forwardedAddress: string): string {
  const address = removePort(forwardedAddress);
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

/** Some proxies forward `192.0.2.1:5678` or `[2001:db8::1]:5678`. */
function removePort(address: string): string {
  return address.replace(/^([\d.]+):\d+$/, '$1').replace(/^\[(.+)\](?::\d+)?$/, '$1');
}
