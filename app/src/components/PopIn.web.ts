// One flourish isn't worth Reanimated's download in a browser.
export { View as PopIn } from 'react-native';
