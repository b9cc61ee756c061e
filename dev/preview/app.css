/* What a phone provides to the app: its registered fonts, and text fields without browser decoration. */
@font-face {
  font-family: 'Roboto-Regular';
  src: url('/assets/assets/fonts/Roboto-Regular.ttf');
}
@font-face {
  font-family: 'Roboto-Medium';
  src: url('/assets/assets/fonts/Roboto-Medium.ttf');
}
@font-face {
  font-family: 'Roboto-Bold';
  src: url('/assets/assets/fonts/Roboto-Bold.ttf');
}
@font-face {
  font-family: 'RobotoSlab-Medium';
  src: url('/assets/assets/fonts/RobotoSlab-Medium.ttf');
}
@font-face {
  font-family: 'RobotoSlab-Bold';
  src: url('/assets/assets/fonts/RobotoSlab-Bold.ttf');
}
@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('/assets/node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

.app {
  display: flex;
  overflow: clip;
}
.app * {
  scrollbar-width: none;
}
.app input,
.app textarea {
  outline: none;
}
.app textarea {
  field-sizing: content;
}
