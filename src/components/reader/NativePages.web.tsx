/** react-native-pdf has no desktop build. */
export const NativePages = () => null
