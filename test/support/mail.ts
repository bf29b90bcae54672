/** The messages delivered to `address`, once the worker has nothing left to do. */
export async function listMail(server, address) {
  await server.waitUntilIdle();
  return server.smtpSink.messages.filter(({ to }) => to === address);
}

/** The token of the latest `yonkoma://<kind>/` link that was mailed to `address`. */
export async function readMailedToken(server, address, kind) {
  const pattern = new RegExp(`yonkoma://${kind}/(\\S+)`);
  const messages = await listMail(server, address);
  return messages.flatMap(({ text }) => pattern.exec(text)?.[1] ?? []).at(-1);
}
