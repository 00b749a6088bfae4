/** Phones have nothing to register: the expo-font plugin builds Inter into the app. */
export function registerFonts(): void {}
