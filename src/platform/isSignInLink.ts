// React Native's `URL` does not parse custom schemes. Some messaging apps add a query to a link.
const SIGN_IN_LINK_PATTERN =
  /^(chalkmark:\/\/|https?:\/\/[^/?#]+\/app\/)sign-in\/?(\?[^#]*)?#./;

/** True for `<origin>/app/sign-in#…` and `chalkmark://sign-in#…`. The fragment is not validated. */
export function isSignInLink(url: string): boolean {
  return SIGN_IN_LINK_PATTERN.test(url);
}
