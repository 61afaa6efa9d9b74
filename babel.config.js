module.exports = {
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
  plugins: [
    ['module-resolver', {alias: {'@': './src'}}],
    // zod uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
  ],
  // Metro implements import() itself; Jest needs it compiled to require().
  env: {test: {plugins: ['@babel/plugin-transform-dynamic-import']}},
};
