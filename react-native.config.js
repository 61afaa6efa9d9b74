module.exports = {
  project: {
    // The CLI's pod installation skips codegen, so it fails in a new checkout.
    // The `preios` script runs `pod install` instead.
    ios: {automaticPodsInstallation: false},
  },
};
