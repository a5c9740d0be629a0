import {useBarcodeScannerOutput} from 'react-native-vision-camera-barcode-scanner';

const QR_ONLY = ['qr-code'];

export function useQrOutput(onText) {
  return useBarcodeScannerOutput({
    barcodeFormats: QR_ONLY,
    onBarcodeScanned: codes => onText(codes[0]?.rawValue),
    // An unreadable frame is followed by the next one.
    onError: () => {},
  });
}
