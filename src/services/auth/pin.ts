import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

export const PIN_LENGTH = 4;

/** The keystore and the attempt limit protect a PIN; the hash only keeps it from being read. */
export function hashPin(userId: string, pin: string): Promise<string> {
  return digestStringAsync(CryptoDigestAlgorithm.SHA256, `${userId}:${pin}`);
}
