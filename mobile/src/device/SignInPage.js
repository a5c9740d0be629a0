import {useRef} from 'react';
import {StyleSheet} from 'react-native';
import {WebView} from 'react-native-webview';
import {isBackendPage, readSignInRedirect} from './signInRedirect';

// WebView hands whatever its whitelist misses to the system browser, so `allow` decides alone.
const EVERY_ORIGIN = ['*'];

export function SignInPage({url, onRedirect, onError}) {
  const redirected = useRef(false);

  function allow(page) {
    const redirect = readSignInRedirect(page.url);
    if (redirect && !redirected.current) {
      redirected.current = true;
      onRedirect(redirect);
    }
    return page.url === 'about:blank' || isBackendPage(page.url);
  }

  function fail() {
    if (!redirected.current) {
      onError();
    }
  }

  return (
    <WebView
      source={{uri: url}}
      incognito
      originWhitelist={EVERY_ORIGIN}
      setSupportMultipleWindows={false}
      onShouldStartLoadWithRequest={allow}
      // Android does not ask after a form post, and lets a load through if the answer is slow.
      onNavigationStateChange={page => allow(page) || fail()}
      onError={fail}
      // A 4xx is the page itself, saying what was wrong with the password.
      onHttpError={({nativeEvent}) => nativeEvent.statusCode >= 500 && fail()}
      onContentProcessDidTerminate={fail}
      onRenderProcessGone={fail}
      style={styles.page}
    />
  );
}

const styles = StyleSheet.create({
  page: {flex: 1, backgroundColor: 'transparent'},
});
