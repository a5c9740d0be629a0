import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import Bold from '../assets/fonts/Inter-Bold.ttf';
import ExtraBold from '../assets/fonts/Inter-ExtraBold.ttf';
import Regular from '../assets/fonts/Inter-Regular.ttf';
import SemiBold from '../assets/fonts/Inter-SemiBold.ttf';

const FONTS = {
  'Inter-Regular': Regular,
  'Inter-SemiBold': SemiBold,
  'Inter-Bold': Bold,
  'Inter-ExtraBold': ExtraBold,
  MaterialDesignIcons,
};

/** Fetches every font now, since the signal may be gone when a screen first needs one. */
export function loadFonts() {
  const faces = Object.entries(FONTS).map(
    // Each file is its own family. Claiming every weight keeps the browser from faking a bold.
    ([family, url]) => new FontFace(family, `url(${url})`, {weight: '100 900'}),
  );
  faces.forEach(face => document.fonts.add(face));
  return Promise.allSettled(faces.map(face => face.load()));
}
