import { isIPv6 } from 'node:net';

const ipv4Pattern = /^(?:::ffff:)?(\d+\.\d+\.\d+\.\d+)(?::\d+)?$/i;

function getIpv6Prefix(address: string): string {
  // URL writes each group in lowercase hexadecimal without leading zeros.
  const [leadingGroups = [], trailingGroups = []] = new URL(
    `http://[${address}]`,
  ).hostname
    .slice(1, -1)
    .split('::')
    .map(part => part.split(':').filter(Boolean));
  const zeroGroups = Array<string>(
    8 - leadingGroups.length - trailingGroups.length,
  ).fill('0');
  const groups = [...leadingGroups, ...zeroGroups, ...trailingGroups];
  return `${groups.slice(0, 4).join(':')}::/64`;
}

/**
 * Removes the parts of an address that a client can vary to evade a rate limit: the source port that
 * some proxies append, and the last 64 bits of an IPv6 address.
 */
export function normalizeClientAddress(address: string): string {
  const host = address.replace(/^\[(.*)\](:\d+)?$/, '$1').replace(/%.*/, '');
  return (
    ipv4Pattern.exec(host)?.[1] ?? (isIPv6(host) ? getIpv6Prefix(host) : host)
  );
}
