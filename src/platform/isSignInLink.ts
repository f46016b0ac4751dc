// Matches the same links as `parseSignInLink`. The browser entry runs this before it may load the contract's schemas.
const SIGN_IN_LINK_PATTERN =
  /^(chalkmark:\/\/|https?:\/\/[^/?#]+\/app\/)sign-in\/?(\?[^#]*)?#./;

/** True for `<origin>/app/sign-in#…` and `chalkmark://sign-in#…`. The fragment is not validated. */
export function isSignInLink(url: string): boolean {
  return SIGN_IN_LINK_PATTERN.test(url);
}
