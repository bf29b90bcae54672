/**
 * Does what a browser does with an authorization URL: submits the fake network's consent page as
 * `account` (none denies access) and loads the page that it redirects to. Returns that page's app link.
 */
export async function approveInBrowser(url, account) {
  const consent = await fetch(url, {
    method: 'POST',
    body: new URLSearchParams(account ? { account } : {}),
    redirect: 'manual',
  });
  const callbackPage = await (await fetch(consent.headers.get('location'))).text();
  return /href="(yonkoma:[^"]+)"/.exec(callbackPage)[1].replaceAll('&#38;', '&');
}
