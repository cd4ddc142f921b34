import { Platform } from 'react-native';

/** The model, for the list of signed-in devices. Android refuses a header that is not ASCII. */
export function getDeviceName(): string | undefined {
  if (Platform.OS === 'ios') return Platform.isPad ? 'iPad' : 'iPhone';
  if (Platform.OS !== 'android') return undefined;
  const { Manufacturer, Model } = Platform.constants;
  return `${Manufacturer} ${Model}`.replace(/[^\x20-\x7e]/g, '');
}
