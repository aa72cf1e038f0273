/** Returns the URL that opens the route `path`. The scheme is the one in app.config.ts. */
export function createLinkUrl(path: string): string {
  return `longarc://${path}`;
}
