@font-face {
  font-family: Rubik-Regular;
  src: url('../src/assets/fonts/Rubik-Regular.ttf');
}
@font-face {
  font-family: Rubik-Medium;
  src: url('../src/assets/fonts/Rubik-Medium.ttf');
}
@font-face {
  font-family: Rubik-Bold;
  src: url('../src/assets/fonts/Rubik-Bold.ttf');
}
@font-face {
  font-family: Caveat-SemiBold;
  src: url('../src/assets/fonts/Caveat-SemiBold.ttf');
}

html,
body {
  height: 100%;
  margin: 0;
  background: #d5e2ab;
  color-scheme: only light;
}

/* A phone-shaped column on wide screens. */
#root {
  display: flex;
  height: 100%;
  max-width: 520px;
  margin: 0 auto;
  overflow: clip;
}

/* Fields draw their own focus border. */
input:not([type='checkbox']),
textarea {
  outline: none;
}
