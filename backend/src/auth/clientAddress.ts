import ipaddr from 'ipaddr.js'

/** A subscriber is assigned a whole /64 network, and a phone changes its address within it. */
const IPV6_PREFIX_LENGTH = 64

/** Some proxies write `192.0.2.1:50123` or `[2001:db8::1]:50123`. */
const removePort = (text: string): string =>
  ipaddr.isValid(text) ? text : text.replace(/:\d+$/, '').replace(/^\[(.*)\]$/, '$1')

/** One value for all the addresses of one client. Everything that is no address shares one too. */
export const normalizeClientAddress = (text = ''): string => {
  const host = removePort(text)
  if (!ipaddr.isValid(host)) return 'unknown'

  const address = ipaddr.process(host)
  return address.kind() === 'ipv4'
    ? address.toString()
    : ipaddr.IPv6.networkAddressFromCIDR(`${address}/${IPV6_PREFIX_LENGTH}`).toString()
}
