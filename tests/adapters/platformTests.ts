import { Platform } from 'react-native';

/** Declares tests that exist only in the preset of `platform`. */
export function describePlatform(platform, declareTests) {
  if (Platform.OS === platform) describe(`on ${platform}`, declareTests);
}
