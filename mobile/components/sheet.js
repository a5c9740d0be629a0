// There is one sheet at a time, and a new one takes its place: iOS can't present a modal while
// another is closing.
import {Keyboard} from 'react-native';
import {create} from 'zustand';

export const useSheet = create(() => ({sheet: null}));

let shown = 0;

export const closeSheet = () => useSheet.setState({sheet: null});

/**
 * `content` is an element that keeps its own state. `tall` gives it a fixed height and leaves the
 * scrolling to it. `onDismiss` runs when the person closes the sheet without choosing.
 */
export function showSheet({title, content, tall = false, onDismiss}) {
  // A sheet avoids only a keyboard that opens after it does.
  Keyboard.dismiss();
  shown += 1;
  useSheet.setState({sheet: {key: shown, title, content, tall, onDismiss}});
}
