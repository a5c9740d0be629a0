import {useCallback} from 'react';
import {useObjectOutput} from 'react-native-vision-camera';

const QR_ONLY = ['qr'];

export function useQrOutput(onText) {
  const onObjectsScanned = useCallback(codes => onText(codes[0]?.value), [onText]);
  return useObjectOutput({types: QR_ONLY, onObjectsScanned});
}
