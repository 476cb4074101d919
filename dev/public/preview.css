html,
body,
#root {
  height: 100%;
  margin: 0;
  background: #06323b;
  color-scheme: dark;
}

#root {
  display: flex;
  overflow: hidden;
}

#controls {
  display: none;
}

/* A phone draws neither scroll bars that take up width nor an outline around a focused field. */
* {
  scrollbar-width: none;
}

input[aria-label] {
  outline: none;
}

/* React Native mirrors this alignment in a right-to-left layout, and react-native-web does not. */
[style*="text-align: left"] {
  text-align: start !important;
}

/* React Native breaks a word that is wider than its row. */
[dir="auto"] {
  min-width: 0;
}

/* Gives react-native-web's switch the shape of the phone's. */
div:has(> input[role="switch"]) {
  width: 51px !important;
  height: 31px !important;

  & > div:nth-child(1) {
    height: 100%;
    border-radius: 16px !important;
  }

  & > div:nth-child(2) {
    position: absolute;
    inset-block-start: 2px;
    inset-inline: 2px auto;
    width: 27px !important;
    height: 27px !important;
    margin: 0 !important;
    background: white !important;
  }

  &:has(> input:checked) > div:nth-child(2) {
    inset-inline: auto 2px;
  }
}

@media (min-width: 900px) {
  html {
    display: grid;
    place-items: center;
    background: #141a1c;
  }

  /* The transform makes the body, not the window, the frame of the app's modals. */
  body {
    width: 390px;
    height: min(844px, 100vh);
    transform: translateX(-120px);
  }

  #controls {
    position: absolute;
    top: 0;
    left: calc(100% + 32px);
    display: grid;
    gap: 12px;
    width: 220px;
    color: #e6eef0;
    font:
      15px system-ui,
      sans-serif;

    & button {
      padding: 8px;
      font: inherit;
    }
  }
}
