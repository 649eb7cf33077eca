export function createNativeError(code: string): Error {
  return Object.assign(new Error(code), {code});
}
