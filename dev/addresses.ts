import { networkInterfaces } from 'node:os';

/** The address at which a phone on the same network reaches this computer. */
export function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address ?? '127.0.0.1'
  );
}

export function getPorts() {
  return {
    api: Number(process.env.PORT ?? 4000),
    console: Number(process.env.DEV_CONSOLE_PORT ?? 4001),
    expo: Number(process.env.EXPO_PORT ?? 8081),
    preview: Number(process.env.PREVIEW_PORT ?? 8082),
  };
}
