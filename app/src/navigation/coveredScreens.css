/*
 * In a browser, a covered screen or tab is hidden with `display: none`. A list there measures its rows as 0 high,
 * so it mounts them all and fetches every page. This hides the screen and keeps its layout.
 * It changes no inherited property, or each tap that covers or uncovers a screen would restyle all of it.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}

@supports not (content-visibility: hidden) {
  [aria-hidden='true'][style*='display: none'] {
    visibility: hidden;
  }
}
