/** The widest that the app gets. It is also the Tailwind size `max-w-column`. */
export const COLUMN_WIDTH = 600;
