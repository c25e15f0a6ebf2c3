/** Returns the `file:` URI of an absolute path, with each segment percent-encoded. */
export function convertPathToUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

/** Accepts `file:///path` and the `file:/path` that Java writes. */
export function convertUriToPath(uri: string): string {
  const encodedPath = /^file:(?:\/\/)?(\/.*)$/.exec(uri)?.[1];
  if (encodedPath === undefined) throw new TypeError(`uri must be a file: URI, received "${uri}"`);
  return decodeURIComponent(encodedPath);
}
