@font-face {
  font-family: Pretendard-Regular;
  src: url('../src/assets/fonts/Pretendard-Regular.otf');
}
@font-face {
  font-family: Pretendard-SemiBold;
  src: url('../src/assets/fonts/Pretendard-SemiBold.otf');
}
@font-face {
  font-family: Pretendard-Bold;
  src: url('../src/assets/fonts/Pretendard-Bold.otf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html {
  color-scheme: light dark;
  word-break: keep-all;
}

body {
  margin: 0;
}

/* The app's text fields draw their own focus border. */
input,
textarea {
  outline: none;
}

#root {
  display: flex;
  height: 100dvh;
  max-width: 480px;
  margin: 0 auto;
  overflow: hidden;
}
