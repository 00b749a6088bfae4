import { Platform } from 'react-native';

/** The App Store may refuse an app that sells promotion outside its own purchases. */
export const PROMOTE_OFFERED = !(
  Platform.OS === 'ios' && /^\s*(1|true|yes|on)\s*$/i.test(process.env.EXPO_PUBLIC_HIDE_PROMOTE_ON_IOS ?? '')
);
