import {Buffer} from 'node:buffer';
import {phone} from './phone';

function pick({includeBase64}) {
  if (!phone.photo) {
    return {didCancel: true};
  }
  const {base64, ...asset} = phone.photo;
  return {assets: [{uri: 'file:///cache/photo.jpg', ...asset, ...(includeBase64 && {base64})}]};
}

export const ImagePicker = {
  launchImageLibrary: (options, reply) => reply(pick(options)),
  launchCamera(options, reply) {
    if (!phone.hasCamera) {
      reply({errorCode: 'camera_unavailable'});
    } else {
      reply(phone.permissions.camera === 'granted' ? pick(options) : {errorCode: 'others'});
    }
  },
};

export const Share = {
  getConstants: () => ({}),
  isBase64File: async url => url.startsWith('data:'),
  async open({url, urls, type, filename, filenames}) {
    if (phone.dismissesShare) {
      return {success: false, message: 'CANCELED'};
    }
    const text = Buffer.from((url ?? urls[0]).split(';base64,')[1], 'base64').toString();
    const extension = phone.os === 'android' ? `.${type.split('/')[1]}` : '';
    phone.shared.push({name: (filename ?? filenames[0]) + extension, type, text});
    return {success: true, message: ''};
  },
};
