import {Platform} from 'react-native';

export const PLATFORMS = ['ios', 'android'] as const;

export function setPlatform(platform: (typeof PLATFORMS)[number]) {
  jest.replaceProperty(Platform, 'OS', platform);
}
