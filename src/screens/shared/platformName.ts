import { Platform } from 'react-native';

/** Selects the messages that name the phone's health store. */
export const PLATFORM_NAME = Platform.OS === 'android' ? 'android' : 'ios';
