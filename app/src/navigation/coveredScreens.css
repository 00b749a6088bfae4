/*
 * In a browser, the stack hides a covered screen with `display: none`. A list there measures its rows as 0 high,
 * so it mounts them all and fetches every page. This hides the screen and keeps its layout.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
  content-visibility: hidden;
}
