// The sheet's own input doesn't run in a browser, and importing it would start Reanimated for every field.
export { TextInput as SheetInput } from 'react-native';
