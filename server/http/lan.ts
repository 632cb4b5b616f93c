import { type NetworkInterfaceInfo, networkInterfaces } from "node:os";

import type { FastifyRequest } from "fastify";

import type { Context } from "../context";

export function isLoopback(host: string): boolean {
  return /^(localhost|127(\.\d+){3}|\[?::1\]?)$/i.test(host);
}

// Containers, virtual machines and VPNs, whose addresses no tablet can reach.
const virtualNames =
  /^(docker|br-|bridge|veth|virbr|vbox|vmnet|vmware|virtualbox|u?tun|tap|wg|tailscale|zt)/i;
/** Shops' routers hand these out, the first most often. */
const privateRanges = [/^192\.168\./, /^172\.(1[6-9]|2\d|3[01])\./, /^10\./];

/** This computer's address on the shop's network. It is looked up afresh, as routers change it. */
export function lanHost(
  interfaces: NodeJS.Dict<
    Pick<NetworkInterfaceInfo, "address" | "family" | "internal">[]
  > = networkInterfaces(),
): string | null {
  const addresses = Object.entries(interfaces)
    .flatMap(([name, entries = []]) => (virtualNames.test(name) ? [] : entries))
    .filter(
      ({ family, internal, address }) =>
        family === "IPv4" && !internal && !address.startsWith("169.254."),
    )
    .map(({ address }) => address);
  const [best] = privateRanges.flatMap((range) =>
    addresses.filter((address) => range.test(address)),
  );
  return best ?? addresses[0] ?? null;
}

/**
 * Where the links in this request's reply point. On the shop's network that is the address by
 * which the asking device came, since it is known to work. Such a link is never sent to anyone.
 */
export function linkOriginFor(context: Context, request: FastifyRequest): string | null {
  if (!context.linksToLan) return context.publicUrl;
  const { protocol, host, hostname, socket } = request;
  const isUsable = /^[\w.:[\]-]+$/.test(host) && !isLoopback(hostname) && hostname !== "0.0.0.0";
  if (isUsable) return `${protocol}://${host}`;
  const ownHost = lanHost();
  return ownHost && `http://${ownHost}:${socket.localPort}`;
}
