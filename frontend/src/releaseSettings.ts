function requireVariable(name: string, value: string | undefined): string {
  if (!value) throw new Error(`environment variable ${name} was not set when the app was built`);
  return value;
}

// Expo inlines only a literal `process.env.NAME`, so each name is written twice.
const apiKey = requireVariable('EXPO_PUBLIC_FIREBASE_API_KEY', process.env.EXPO_PUBLIC_FIREBASE_API_KEY);
const projectId = requireVariable(
  'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
  process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
);
const functionsRegion = requireVariable(
  'EXPO_PUBLIC_FUNCTIONS_REGION',
  process.env.EXPO_PUBLIC_FUNCTIONS_REGION,
);

export const releaseSettings = {
  firebase: { options: { apiKey, projectId }, functionsRegion },
  linkBaseUrl: `https://${functionsRegion}-${projectId}.cloudfunctions.net/link`,
  hasAndroidMapsKey: Boolean(process.env.EXPO_PUBLIC_ANDROID_MAPS_API_KEY),
};
