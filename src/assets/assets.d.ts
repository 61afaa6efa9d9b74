declare module '*.svg' {
  const Component: import('react').FC<import('react-native-svg').SvgProps>;
  export default Component;
}

declare module '*.jpg' {
  const source: import('react-native').ImageSourcePropType;
  export default source;
}
