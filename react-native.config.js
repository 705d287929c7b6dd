module.exports = {
  dependencies: {
    // Its iOS side needs a Share Extension. iOS share-in uses document types and Linking instead.
    'react-native-receive-sharing-intent': { platforms: { ios: null } },
  },
};
