const DEVELOPMENT_SERVER = 'http://localhost:3000';

/** The server that this build talks to. A release refuses any that is not encrypted. */
export function serverOrigin(): string {
  const address = process.env.EXPO_PUBLIC_API_URL?.trim() || DEVELOPMENT_SERVER;
  if (!__DEV__ && !/^https:\/\//i.test(address)) {
    throw new Error('Build the app with EXPO_PUBLIC_API_URL set to an https:// address.');
  }
  return address.replace(/\/+$/, '');
}
