/** Gradle and Xcode run this before they bundle a release. */
import assert from 'node:assert/strict';

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';

assert(
  URL.canParse(apiUrl) && apiUrl.startsWith('https://'),
  `A release build requires an https address: EXPO_PUBLIC_API_URL="${apiUrl}"`,
);
