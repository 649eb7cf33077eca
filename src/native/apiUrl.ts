declare const process: {env: {EXPO_PUBLIC_API_URL?: string}};

/** Returns the API address that Metro inlined at build time, without a trailing slash. */
export function readApiUrl(): string {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) {
    throw new Error('EXPO_PUBLIC_API_URL was not set when the bundle was built');
  }
  return apiUrl.replace(/\/+$/, '');
}
