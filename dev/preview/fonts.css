@font-face {
  font-family: Inter-Regular;
  src: url('/assets/assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('/assets/assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('/assets/assets/fonts/Inter-Bold.ttf');
}
@font-face {
  font-family: Ionicons;
  src: url('/assets/node_modules/@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}
