import type { NetworkSummary } from '@treadcast/common';

/** `networks`, followed by those of `additionalNetworks` that it doesn't contain. */
export function mergeNetworkLists(
  networks: NetworkSummary[],
  additionalNetworks: NetworkSummary[],
): NetworkSummary[] {
  const ids = new Set(networks.map(network => network.id));
  return [...networks, ...additionalNetworks.filter(network => !ids.has(network.id))];
}
