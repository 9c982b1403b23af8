const DEV_API_PORT = 4000

/** The dev server runs on the machine that serves the bundle, unless a setting overrides it. */
export const getDevApiUrl = (metroHostname: string): string =>
  process.env.EXPO_PUBLIC_DEV_API_URL || `http://${metroHostname}:${DEV_API_PORT}`
