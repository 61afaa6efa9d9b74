@font-face {
  font-family: Inter-Light;
  src: url('../src/assets/fonts/Inter-Light.ttf');
}
@font-face {
  font-family: Inter-Regular;
  src: url('../src/assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-Medium;
  src: url('../src/assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: Inter-MediumItalic;
  src: url('../src/assets/fonts/Inter-MediumItalic.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../src/assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('../src/assets/fonts/Inter-Bold.ttf');
}

html,
body,
#app {
  height: 100%;
  overflow: hidden;
}

#app {
  display: flex;
  flex-direction: column;
}

/* As on a phone: fields draw their own focus state, and icons keep their size. */
#app svg {
  flex-shrink: 0;
}

input,
textarea {
  outline: none;
}

/* A phone's multiline input grows with its text. */
textarea {
  field-sizing: content;
}

/* A phone composites a transformed view without repainting it. Chromium needs this hint. */
[data-testid='panning-plane'] {
  will-change: transform;
}

/* A phone draws each map tile into a bitmap of its own. This makes Chromium do the same, or rounding darkens a tile's edge. */
[role='img'] svg[width='100%'] {
  opacity: 0.999;
}
