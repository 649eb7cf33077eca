/** Native modules reject with a `code` property, on an object that is not always an `Error`. */
export function hasErrorCode(error: unknown, code: string): boolean {
  return typeof error === 'object' && error !== null && 'code' in error && error.code === code;
}
