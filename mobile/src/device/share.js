import {base64, utf8} from '@scure/base';
import {Platform} from 'react-native';
import Share from 'react-native-share';

/** Opens the share sheet with a text file. Dismissing the sheet is not an error. */
export async function shareFile({name, type, text}) {
  await Share.open({
    url: `data:${type};base64,${base64.encode(utf8.decode(text))}`,
    type,
    // Android adds the type's extension by itself.
    filename: Platform.OS === 'android' ? name.replace(/\.\w+$/, '') : name,
    // The library's file provider does not cover the external cache, which is its default.
    useInternalStorage: true,
    failOnCancel: false,
  });
}
