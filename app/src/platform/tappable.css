/* Lays a button out as a View. `:where` lets any other class override it. */
:where(.tappable) {
  position: relative;
  z-index: 0;
  display: flex;
  flex-direction: column;
  flex-shrink: 0;
  align-content: flex-start;
  align-items: stretch;
  min-width: 0;
  min-height: 0;
  touch-action: manipulation;
}

.tappable[aria-disabled='true'] {
  cursor: default;
}
