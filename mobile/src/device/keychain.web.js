// A sign-in lasts as long as its tab, so a member and a coach can sit side by side.
const KEY = 'sign-in';

export async function loadSignIn() {
  return JSON.parse(window.sessionStorage.getItem(KEY));
}

export async function saveSignIn(signIn) {
  window.sessionStorage.setItem(KEY, JSON.stringify(signIn));
}

export async function clearSignIn() {
  window.sessionStorage.removeItem(KEY);
}
