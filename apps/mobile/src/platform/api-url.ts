const DEVELOPMENT_API_PORT = 3000

export function getApiUrl(): string {
  const configuredUrl = process.env.EXPO_PUBLIC_API_URL
  if (configuredUrl) return new URL(configuredUrl).origin
  // @expo/metro-runtime sets `location` to the Metro server that delivered the bundle.
  if (__DEV__) return `http://${window.location.hostname}:${DEVELOPMENT_API_PORT}`
  throw new Error('EXPO_PUBLIC_API_URL was not set when this release was bundled')
}
