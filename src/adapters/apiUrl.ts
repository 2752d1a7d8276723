const DEVELOPMENT_SERVER_PORT = 3000;

/**
 * Returns `configuredUrl`, which a release build always has. In development the default is the
 * host of `metroHostUri`, because on a phone `localhost` is the phone itself.
 */
export function resolveApiUrl(
  configuredUrl: string | undefined,
  metroHostUri = 'localhost',
): string {
  if (configuredUrl) return configuredUrl;
  const { hostname } = new URL(`http://${metroHostUri}`);
  return `http://${hostname}:${DEVELOPMENT_SERVER_PORT}`;
}
