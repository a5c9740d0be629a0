import {useEffect, useState} from 'react';
import {View} from 'react-native';
import {phone} from './phone';

const STATUSES = {ask: 'not-determined', granted: 'authorized', denied: 'denied'};
const BACK_CAMERA = {id: 'back'};

const backCamera = () => (phone.hasCamera ? BACK_CAMERA : undefined);
const currentStatus = () => STATUSES[phone.permissions.camera];

export const VisionCamera = {
  createDeviceFactory: async () => ({getDefaultCamera: backCamera}),
  requestCameraPermission: async () => phone.ask('camera'),
};

export const useCameraDevice = backCamera;

export function useCameraPermission() {
  const [status, setStatus] = useState(currentStatus);
  useEffect(() => phone.listen('appState', () => setStatus(currentStatus())), []);
  return {
    status,
    async requestPermission() {
      const granted = await VisionCamera.requestCameraPermission();
      setStatus(currentStatus());
      return granted;
    },
  };
}

// In this double an output is a function that is given each frame's QR text.
export const useObjectOutput = options => value =>
  options.types.includes('qr') && options.onObjectsScanned([{type: 'qr', value}]);

export const useBarcodeScannerOutput = options => rawValue =>
  options.barcodeFormats.includes('qr-code') && options.onBarcodeScanned([{rawValue}]);

export function Camera({device, outputs, isActive}) {
  if (!device) {
    throw new Error('No Camera device available!');
  }
  useEffect(() => {
    if (isActive && phone.permissions.camera === 'granted') {
      return phone.listen('camera', text => outputs.forEach(output => output(text)));
    }
  }, [isActive, outputs]);
  return <View testID="camera" />;
}
