import {AccessibilityInfo} from 'react-native';

export function announce(text) {
  AccessibilityInfo.announceForAccessibility(text);
}

/** VoiceOver and TalkBack do not speak a text for having the role of an alert. */
export const announceAlert = announce;
