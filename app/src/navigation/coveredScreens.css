/*
 * In a browser, the stack hides a covered screen with `display: none`. A list there measures its rows as 0 high,
 * so it mounts them all and fetches every page. This hides the screen and keeps its layout.
 * No inherited property may change, or each tap that covers or uncovers a screen would restyle all of it.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}

/* A tab that isn't chosen only moves behind the others, where it would still be painted and take the keyboard's focus. */
[style*='z-index: -1'] > [aria-hidden='true'] {
  content-visibility: hidden;
  pointer-events: auto;
}

@supports not (content-visibility: hidden) {
  [aria-hidden='true'][style*='display: none'],
  [style*='z-index: -1'] > [aria-hidden='true'] {
    visibility: hidden;
  }
}
