@font-face {
  font-family: Manrope-Regular;
  src: url('../src/assets/fonts/Manrope-Regular.ttf');
}
@font-face {
  font-family: Manrope-Medium;
  src: url('../src/assets/fonts/Manrope-Medium.ttf');
}
@font-face {
  font-family: Manrope-SemiBold;
  src: url('../src/assets/fonts/Manrope-SemiBold.ttf');
}
@font-face {
  font-family: Manrope-Bold;
  src: url('../src/assets/fonts/Manrope-Bold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  display: flex;
  width: 100%;
  height: 100%;
  overflow: hidden;
}

/* A phone's views never scroll to a focused input, and its inputs draw no outline. */
#root .overflow-hidden {
  overflow: clip;
}
input,
textarea {
  outline: none;
}

.preview-toast {
  position: fixed;
  bottom: 96px;
  left: 50%;
  width: max-content;
  max-width: 85%;
  padding: 10px 16px;
  border-radius: 20px;
  background: #333c;
  color: white;
  font: 14px Manrope-Medium;
  transform: translateX(-50%);
  pointer-events: none;
}

/* A word that is wider than its row breaks, as on a phone. */
#root [dir='auto'] {
  overflow-wrap: anywhere;
}

/* A multiline input grows with its text, as on a phone. */
textarea {
  field-sizing: content;
}

/* The browser renderer ignores thumbColor while a switch is on. */
div:has(> input[role='switch']:checked) > div:nth-child(2) {
  background-color: white !important;
}
