const UNTRANSPILED_PACKAGES = [
  '[^/]*react-native[^/]*',
  '@[^/]+/react-native[^/]*',
  '@mapbox',
  '@noble',
  '@react-navigation',
  '@shopify',
  'd3-[^/]+',
  'geojson-vt',
  'geotiff',
  'internmap',
  'metar-taf-parser',
  'nativewind',
  'p-[^/]+',
  'pbf',
  'quick-lru',
  'quickselect',
  'rbush',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['src', 'dev', 'scripts', 'test'],
  testMatch: ['**/*.test.ts?(x)'],
  testTimeout: 60_000,
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setupJest.ts'],
  moduleNameMapper: {
    '\\.svg$': '<rootDir>/test/fakes/FakeSvgAsset.tsx',
    '^lucide-react-native/icons/(.+)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
  transform: {'\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [
    `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`,
  ],
};
