import {base64} from '@scure/base';
import {useEffect, useEffectEvent, useState} from 'react';
import {Image} from 'react-native';

async function download(uri, authorization) {
  const response = await fetch(uri, {headers: {authorization}});
  if (!response.ok) {
    throw new Error(response.statusText);
  }
  const bytes = new Uint8Array(await response.arrayBuffer());
  return `data:${response.headers.get('content-type')};base64,${base64.encode(bytes)}`;
}

/** A browser's image sends no headers, so the bytes are fetched first. */
export function GuardedImage({uri, authorization, onError, ...props}) {
  const [dataUri, setDataUri] = useState();
  const fail = useEffectEvent(onError);
  useEffect(() => {
    download(uri, authorization).then(setDataUri, () => fail());
  }, [uri, authorization]);
  return <Image source={{uri: dataUri}} onError={onError} {...props} />;
}
