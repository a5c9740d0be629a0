import {AccessibilityInfo} from 'react-native';

export function announce(text) {
  AccessibilityInfo.announceForAccessibility(text);
}
