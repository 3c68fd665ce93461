// React Native's own URL accepts invalid input and resolves relative paths wrongly.
import 'react-native-url-polyfill/auto';
// Hermes has no `crypto`, which uuid needs.
import 'react-native-get-random-values';
