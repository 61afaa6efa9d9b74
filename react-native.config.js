module.exports = {
  project: {
    // `npm run ios` installs the pods when the native dependencies have changed.
    ios: {automaticPodsInstallation: true},
  },
};
