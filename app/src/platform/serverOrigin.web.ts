/** The server that served the page. Only Expo's development server needs to be told of another. */
export function serverOrigin(): string {
  const address = __DEV__ ? process.env.EXPO_PUBLIC_API_URL?.trim() : undefined;
  return address?.replace(/\/+$/, '') || window.location.origin;
}
