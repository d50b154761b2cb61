@font-face {
  font-family: NotoSans-Regular;
  font-display: swap;
  src: url('@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf');
}
@font-face {
  font-family: NotoSans-Medium;
  font-display: swap;
  src: url('@expo-google-fonts/noto-sans/500Medium/NotoSans_500Medium.ttf');
}
@font-face {
  font-family: NotoSans-Bold;
  font-display: swap;
  src: url('@expo-google-fonts/noto-sans/700Bold/NotoSans_700Bold.ttf');
}
