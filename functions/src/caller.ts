import ipaddr from 'ipaddr.js';

const IPV6_PREFIX_LENGTH = 64;
const UNKNOWN_CALLER_ID = 'unknown';

/**
 * Identifies a caller by the last X-Forwarded-For entry, which Google's front end appends. Earlier
 * entries, and therefore `request.ip`, are supplied by the client. An IPv6 subscriber controls a
 * whole /64 prefix, so the prefix counts as one caller.
 */
export function getCallerId(forwardedFor: string | undefined): string {
  const lastEntry = forwardedFor?.split(',').at(-1)?.trim();
  if (!lastEntry || !ipaddr.isValid(lastEntry)) return UNKNOWN_CALLER_ID;

  const address = ipaddr.process(lastEntry);
  if (address.kind() === 'ipv4') return address.toString();
  return ipaddr.IPv6.networkAddressFromCIDR(`${lastEntry}/${IPV6_PREFIX_LENGTH}`).toString();
}
