export type QueryParameters = Record<string, string | number | boolean | null | undefined>;

/** Appends the parameters that have a value to the query string of `path`. */
export function appendQuery(path: string, parameters: QueryParameters): string {
  const pairs = Object.entries(parameters)
    .filter(([, value]) => (value ?? '') !== '')
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`);
  if (pairs.length === 0) {
    return path;
  }
  return `${path}${path.includes('?') ? '&' : '?'}${pairs.join('&')}`;
}
