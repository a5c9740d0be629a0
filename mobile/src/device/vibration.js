import {Platform, Vibration} from 'react-native';

// Android reads a pattern as wait and buzz pairs. iOS reads it as the gaps between fixed buzzes.
export const WARNING_BUZZ_MS = 250;
export const REST_OVER_PAIRS = [1, 500, 200, 500, 200, 500];
const REST_OVER_GAPS = [0, 700, 700];

/** One short buzz. */
export function buzzWarning() {
  Vibration.vibrate(WARNING_BUZZ_MS);
}

/** Three long buzzes. */
export function buzzRestOver() {
  Vibration.vibrate(Platform.OS === 'ios' ? REST_OVER_GAPS : REST_OVER_PAIRS);
}
