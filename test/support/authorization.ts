/**
 * Does what a browser does with an authorization URL: submits the fake network's consent page as
 * `account` (none denies access) and follows the redirects. Returns the app link that they end in.
 */
export async function approveInBrowser(url, account) {
  const consent = await fetch(url, {
    method: 'POST',
    body: new URLSearchParams(account ? { account } : {}),
    redirect: 'manual',
  });
  const callback = await fetch(consent.headers.get('location'), { redirect: 'manual' });
  return callback.headers.get('location');
}
