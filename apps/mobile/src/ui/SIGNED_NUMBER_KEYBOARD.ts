import { Platform, type KeyboardTypeOptions } from 'react-native';

/** The `numeric` keyboard has a minus sign on Android, but not on iOS. */
export const SIGNED_NUMBER_KEYBOARD: KeyboardTypeOptions =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
