// Adds a build-time check to app.json. Expo CLI sets NODE_ENV to "production" for a release build.
module.exports = ({ config }) => {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  if (process.env.NODE_ENV === 'production' && !apiUrl.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL is "${apiUrl}"; a release build requires an https URL`);
  }
  return config;
};
