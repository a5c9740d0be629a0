module.exports = {
  dependencies: {
    // iOS reads QR codes by itself, so it goes without Google's ML Kit.
    'react-native-vision-camera-barcode-scanner': {platforms: {ios: null}},
  },
};
