export function listImagePaths({fileStore}) {
  return [...fileStore.files.keys()].filter(path => path.startsWith('images/'));
}
