declare const process: { env: Record<string, string | undefined> };

export interface BuildSettings {
  apiBaseUrl?: string;
  googleMapsApiKey?: string;
}

/** Babel replaces each variable with its value at build time. */
export const BUILD_SETTINGS: BuildSettings = {
  apiBaseUrl: process.env.API_BASE_URL,
  googleMapsApiKey: process.env.GOOGLE_MAPS_API_KEY,
};
