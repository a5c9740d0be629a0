import {backendUrl} from './backendUrl';

// The slash matters: without it https://gym.example.evil.test would pass as https://gym.example.
export const isBackendPage = url => url.startsWith(`${backendUrl}/`);

/** The `{code, state}` of the page that ends a sign-in, or null for any other address. */
export function readSignInRedirect(url) {
  if (!url.startsWith(`${backendUrl}/auth/done?`)) {
    return null;
  }
  // eslint-disable-next-line no-restricted-globals -- an http(s) address, and no value holds "="
  const {searchParams} = new URL(url);
  return {code: searchParams.get('code'), state: searchParams.get('state')};
}
