html,
body,
#root {
  height: 100%;
}

body {
  overflow: hidden;
}

#root {
  display: flex;
}

/* Phones draw no scrollbar track, and no focus ring around a text field. */
* {
  scrollbar-width: none;
}

:is(input, textarea):not(.controls *) {
  outline: none;
}

/* react-native-safe-area-context reads the insets from the padding of this hidden element. */
body > div[style*="safe-area-inset-top"] {
  padding: 47px 0 24px !important;
}

/* The filter draws the glyphs white over a dark backdrop and black over a light one. */
.status-bar {
  position: fixed;
  inset: 0 0 auto;
  z-index: 10000;
  height: 47px;
  pointer-events: none;
  backdrop-filter: grayscale(1) invert(1) contrast(100);
  mask: url("#status-bar-glyphs");
}

.status-bar svg {
  font:
    14px OpenSans_600SemiBold,
    sans-serif;
}
