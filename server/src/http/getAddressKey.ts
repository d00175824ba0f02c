import { isIPv6, SocketAddress } from 'node:net';

const IPV6_GROUP_COUNT = 8;
const PREFIX_GROUP_COUNT = 4;
const IPV4_MAPPED_ADDRESS = /^::ffff:(\d+\.[\d.]+)$/;

/** Returns the rate limit key of a client. An IPv6 subscriber can use any address of its /64. */
export function getAddressKey(ip = ''): string {
  if (!isIPv6(ip)) {
    return ip;
  }

  const { address } = new SocketAddress({ address: ip, family: 'ipv6' });
  const [, ipv4Address] = IPV4_MAPPED_ADDRESS.exec(address) ?? [];

  return ipv4Address ?? `${expandGroups(address).slice(0, PREFIX_GROUP_COUNT).join(':')}::/64`;
}

function expandGroups(address: string): string[] {
  const [head = [], tail = []] = address.split('::').map((part) => part.split(':').filter(Boolean));
  const zeroGroups = Array<string>(IPV6_GROUP_COUNT - head.length - tail.length).fill('0');

  return [...head, ...zeroGroups, ...tail];
}
