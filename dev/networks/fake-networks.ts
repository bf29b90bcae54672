// SKELETON
export async function startFakeNetworks() {
  return { allowedHosts: [] as string[], networkOptions: {}, close: async () => {} };
}
export type FakeNetworks = Awaited<ReturnType<typeof startFakeNetworks>>;
