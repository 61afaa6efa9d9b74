import path from 'node:path';

const TOOLING_DIRECTORIES = ['dev', 'scripts', 'test'];

/** NativeWind compiles global.css into a module in this directory. */
const STYLE_MODULE_PATTERN = /react-native-css-interop[\\/]\.cache[\\/]/;
const EXPECTED_CLASS_NAME = 'flex-1';

interface SourceMap {
  sources: string[];
  sourcesContent: string[];
}

/** Checks the modules of a release bundle, as listed in its source map. */
export function findBundleErrors(
  {sources, sourcesContent}: SourceMap,
  projectDirectory: string,
): string[] {
  const errors = sources
    .map(source => path.relative(projectDirectory, source))
    .filter(source => TOOLING_DIRECTORIES.includes(source.split(path.sep)[0]))
    .map(source => `${source} is development tooling`);

  const hasNativeStyles = sources.some(
    (source, index) =>
      STYLE_MODULE_PATTERN.test(source) &&
      sourcesContent[index].includes(EXPECTED_CLASS_NAME),
  );
  if (!hasNativeStyles) {
    errors.push(`NativeWind compiled no style for ${EXPECTED_CLASS_NAME}`);
  }
  return errors;
}
