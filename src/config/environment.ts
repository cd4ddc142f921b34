import Constants from 'expo-constants';

export function getApiUrl(): string {
  const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
  if (typeof apiUrl !== 'string') throw new Error('PUBLIC_URL must be set when the app is built');
  return apiUrl.replace(/\/+$/, '');
}
