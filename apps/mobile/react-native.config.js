module.exports = {
  dependencies: {
    // Its Android view crashes during navigation, so only iOS blurs.
    '@react-native-community/blur': { platforms: { android: null } },
  },
};
