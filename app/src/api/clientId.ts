import { getRandomValues } from 'expo-crypto';

/** Send the same one with every try of a creating request, and the server makes nothing twice. */
export function newClientId(): string {
  // Browsers withhold `randomUUID` from a page served over plain HTTP, such as a demo on a home network.
  return Array.from(getRandomValues(new Uint8Array(16)), (byte) => byte.toString(16).padStart(2, '0')).join(
    '',
  );
}
