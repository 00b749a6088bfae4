/*
 * Under `display: none` a list measures its rows as 0 high, so it mounts them all and fetches every page. This hides a
 * screen and keeps its layout. It changes no inherited property, which would restyle all of the screen at each tap.
 */
.covered-screen {
  content-visibility: hidden;
  z-index: -1;
}

@supports not (content-visibility: hidden) {
  .covered-screen {
    visibility: hidden;
  }
}
