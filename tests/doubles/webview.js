import {useEffect, useRef} from 'react';
import {View} from 'react-native';
import {phone} from './phone';

const ENTITIES = {amp: '&', lt: '<', gt: '>', quot: '"', '#39': "'"};

const unescape = html => html.replace(/&(amp|lt|gt|quot|#39);/g, (_, name) => ENTITIES[name]);

const textOf = html =>
  unescape(html.replace(/<(head|style|script)\b.*?<\/\1>|<[^>]*>/gs, ' '))
    .replace(/\s+/g, ' ')
    .trim();

const attributesOf = tag =>
  Object.fromEntries(
    [...tag.matchAll(/([\w-]+)="([^"]*)"/g)].map(([, name, value]) => [name, unescape(value)]),
  );

const elements = (html, tag) =>
  [...html.matchAll(new RegExp(`<${tag}\\b([^>]*)>(.*?)</${tag}>`, 'gs'))].map(
    ([, opening, inner]) => ({...attributesOf(opening), inner}),
  );

const formsOf = html =>
  elements(html, 'form').map(form => ({
    action: form.action ?? '',
    buttons: elements(form.inner, 'button'),
    inputs: [...form.inner.matchAll(/<input\b[^>]*>/g)].map(([tag]) => attributesOf(tag)),
  }));

/** What a test finds as `phone.page`. */
function openPage(url, html, load) {
  function post({action, inputs}, typed) {
    const fields = inputs.map(({name, value = ''}) => [name, typed[name] ?? value]);
    return load(new URL(action, url).href, {
      method: 'POST',
      headers: {'content-type': 'application/x-www-form-urlencoded', origin: new URL(url).origin},
      body: new URLSearchParams(fields.filter(([name]) => name)).toString(),
    });
  }

  return {
    url,
    html,
    text: textOf(html),

    /** Types into the form that shows all these fields, and posts it. */
    submit(typed) {
      const form = formsOf(html).find(({inputs}) =>
        Object.keys(typed).every(name =>
          inputs.some(input => input.name === name && input.type !== 'hidden'),
        ),
      );
      if (!form) {
        throw new Error(`No form has the fields ${Object.keys(typed)}: ${textOf(html)}`);
      }
      return post(form, typed);
    },

    /** Presses the button with this text, such as a demo account's. */
    press(label) {
      for (const form of formsOf(html)) {
        const button = form.buttons.find(({inner}) => textOf(inner).includes(label));
        if (button) {
          return post({...form, inputs: [...form.inputs, button]}, {});
        }
      }
      throw new Error(`No button says "${label}": ${textOf(html)}`);
    },

    follow(label) {
      const link = elements(html, 'a').find(({inner}) => textOf(inner).includes(label));
      if (!link) {
        throw new Error(`No link says "${label}": ${textOf(html)}`);
      }
      return load(new URL(link.href, url).href);
    },
  };
}

/** A browser without scripts, which loads real pages over the phone's network. */
export function WebView(props) {
  const view = useRef(props);
  view.current = props;
  const {uri} = props.source;

  useEffect(() => {
    let open = true;
    const tell = (callback, event) => open && view.current[callback]?.(event);

    async function load(url, init, afterPost = Boolean(init)) {
      // Android asks neither about a post nor about where it leads.
      const asks = !(phone.os === 'android' && afterPost);
      if (asks && tell('onShouldStartLoadWithRequest', {url}) === false) {
        return;
      }
      let response, html;
      try {
        response = await fetch(url, {...init, redirect: 'manual'});
        html = await response.text();
      } catch (error) {
        tell('onError', {nativeEvent: {url, description: error.message}});
        return;
      }
      if (response.headers.has('location')) {
        return load(new URL(response.headers.get('location'), url).href, undefined, afterPost);
      }
      if (open) {
        phone.page = openPage(url, html, load);
      }
      tell('onNavigationStateChange', {url, loading: true});
      if (!response.ok) {
        tell('onHttpError', {nativeEvent: {url, statusCode: response.status}});
      }
      tell('onNavigationStateChange', {url, loading: false});
    }

    load(uri);
    return () => {
      open = false;
      phone.page = null;
    };
  }, [uri]);

  return <View testID="webview" />;
}
