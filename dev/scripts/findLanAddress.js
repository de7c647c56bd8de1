/** Container bridges, virtual machines and VPN tunnels, which a phone on the Wi-Fi cannot reach. */
const VIRTUAL_INTERFACE_PATTERN = /^(br|docker|tailscale|u?tun|vbox|veth|virbr|vmnet|wg)/i;

/** Picks the LAN IPv4 address from the result of `os.networkInterfaces()`; loopback if offline. */
export function findLanAddress(addressesByInterface) {
  const lanAddress = Object.entries(addressesByInterface)
    .filter(([name]) => !VIRTUAL_INTERFACE_PATTERN.test(name))
    .flatMap(([, addresses]) => addresses)
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  return lanAddress?.address ?? '127.0.0.1';
}
