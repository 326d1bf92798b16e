// gifted-charts refuses to load without this native module. Our bars are flat.
export { View as default, View as LinearGradient } from 'react-native';
