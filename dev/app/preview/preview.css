@font-face {
  font-family: Comfortaa-Bold;
  src: url('../../../mobile/src/assets/fonts/Comfortaa-Bold.ttf');
}

@font-face {
  font-family: NunitoSans-Regular;
  src: url('../../../mobile/src/assets/fonts/NunitoSans-Regular.ttf');
}

@font-face {
  font-family: NunitoSans-Bold;
  src: url('../../../mobile/src/assets/fonts/NunitoSans-Bold.ttf');
}

html,
body,
#root {
  height: 100%;
  overflow: hidden;
}

#root {
  display: flex;
}

input {
  outline: none;
}
