import {useEffect, useRef, useState} from 'react';
import {Linking, StyleSheet} from 'react-native';
import {
  Camera,
  VisionCamera,
  useCameraDevice,
  useCameraPermission,
} from 'react-native-vision-camera';
import {useInForeground} from './useInForeground';
import {useQrOutput} from './useQrOutput';

const STATUSES = {authorized: 'granted', 'not-determined': 'ask'};
// Long enough for the next screen to open before a neighbouring label is read.
const PAUSE_BETWEEN_CODES_MS = 1500;

/** `status` is 'granted', 'ask', 'denied', or 'none' on a device without a camera. */
export function useCameraAccess() {
  const {status, requestPermission} = useCameraPermission();
  const [hasCamera, setHasCamera] = useState(true);

  // useCameraDevice cannot tell "still loading" from "no camera".
  useEffect(() => {
    VisionCamera.createDeviceFactory().then(
      cameras => setHasCamera(Boolean(cameras.getDefaultCamera('back'))),
      () => setHasCamera(false),
    );
  }, []);

  return {
    status: hasCamera ? (STATUSES[status] ?? 'denied') : 'none',
    request: requestPermission,
    openSettings: () => Linking.openSettings(),
  };
}

/** Fills its parent. The camera sees a code on every frame; `onCode` hears of it once. */
export function QrCamera({active, onCode}) {
  const device = useCameraDevice('back');
  const running = useInForeground() && active;
  const lastRead = useRef(null);

  useEffect(() => {
    lastRead.current = null;
  }, [active]);

  const output = useQrOutput(text => {
    const last = lastRead.current;
    const latched = last && (last.text === text || Date.now() - last.at < PAUSE_BETWEEN_CODES_MS);
    if (running && text && !latched) {
      lastRead.current = {text, at: Date.now()};
      onCode(text);
    }
  });

  if (!device) {
    return null;
  }
  return (
    <Camera device={device} outputs={[output]} isActive={running} style={StyleSheet.absoluteFill} />
  );
}
