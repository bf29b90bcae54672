import { DESTINATION_NAMES } from '../connections/destination-names';

/** Undefined for a custom destination, which is known only by its connection's name. */
export function findNetworkName(destination: string | null | undefined): string | undefined {
  const names: Record<string, string> = DESTINATION_NAMES;
  return destination ? names[destination] : undefined;
}

/** "Instagram · @emberlark", since one account name is often used on several networks. */
export function getConnectionLabel(
  displayName: string,
  destination: string | null | undefined,
): string {
  const networkName = findNetworkName(destination) ?? displayName;
  return networkName === displayName ? displayName : `${networkName} · ${displayName}`;
}
