import * as z from 'zod';
import {passCredentialsSchema, type PassCredentials} from './auth';

// React Native's `URL` is incomplete and does not parse custom schemes, so these patterns do the parsing.
const SERVER_URL_PATTERN =
  /^(?:(https?):\/\/)?([a-z0-9](?:[a-z0-9.-]*[a-z0-9])?|\[[0-9a-f:]+\])(?::(\d{1,5}))?(?:\/(?:app(?:\/.*)?)?)?$/;
// Some messaging apps add a query to a link.
const SIGN_IN_LINK_PATTERN =
  /^(?:chalkmark:\/\/|(https?:\/\/[^/?#]+)\/app\/)sign-in\/?(?:\?[^#]*)?#(.+)/;

const DEFAULT_PORTS: Record<string, string> = {http: '80', https: '443'};

const signInLinkSchema = passCredentialsSchema.extend({serverUrl: z.string()});

export type SignInLink = z.output<typeof signInLinkSchema>;

/** Returns the origin of a typed or pasted server address, or null if it is invalid. The scheme defaults to HTTPS. */
export function parseServerUrl(address: string): string | null {
  const match = SERVER_URL_PATTERN.exec(address.trim().toLowerCase());
  if (!match) {
    return null;
  }
  const [, scheme = 'https', host, port] = match;
  const origin = `${scheme}://${host}`;
  return port && port !== DEFAULT_PORTS[scheme] ? `${origin}:${port}` : origin;
}

function encodeFragment(params: Record<string, string>): string {
  return Object.entries(params)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join('&');
}

/** Returns no parameters if an escape sequence is malformed. */
function decodeFragment(fragment: string): Record<string, string | undefined> {
  try {
    return Object.fromEntries(
      fragment.split('&').map(pair => pair.split('=').map(decodeURIComponent)),
    );
  } catch {
    return {};
  }
}

/** Builds the link in a pass's QR code. The credentials are in the fragment, which browsers never send. */
export function buildSignInLink(
  serverUrl: string,
  {code, password}: PassCredentials,
): string {
  return `${serverUrl}/app/sign-in#${encodeFragment({code, password})}`;
}

/** Builds the link that opens the same sign-in in the phone app. */
export function buildAppSignInLink(link: SignInLink): string {
  const {serverUrl: server, code, password} = link;
  return `chalkmark://sign-in#${encodeFragment({server, code, password})}`;
}

/** Returns null if the link is invalid. The server of a browser link is always its origin. */
export function parseSignInLink(url: string): SignInLink | null {
  const [, origin, fragment = ''] = SIGN_IN_LINK_PATTERN.exec(url) ?? [];
  const {server, code, password} = decodeFragment(fragment);
  const serverUrl = parseServerUrl(origin ?? server ?? '');
  return signInLinkSchema.safeParse({serverUrl, code, password}).data ?? null;
}
