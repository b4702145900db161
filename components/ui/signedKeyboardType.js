import { Platform } from 'react-native';

// The iOS numeric and decimal keypads have no minus sign.
export const SIGNED_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
