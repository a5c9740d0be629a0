import {useRef} from 'react';
import {readSignInRedirect} from './signInRedirect';

const FILL = {flex: 1, width: '100%', minHeight: 0, border: 0};

export function SignInPage({url, onRedirect, onError}) {
  const redirected = useRef(false);

  function handleLoad(event) {
    // A frame reports no errors, but the browser's own error page is closed to us.
    const page = event.currentTarget.contentDocument;
    if (redirected.current) {
      return;
    }
    if (!page) {
      onError();
      return;
    }
    const redirect = readSignInRedirect(page.location.href);
    if (redirect) {
      redirected.current = true;
      onRedirect(redirect);
    }
  }

  return <iframe title="Sign in" src={url} onLoad={handleLoad} style={FILL} />;
}
