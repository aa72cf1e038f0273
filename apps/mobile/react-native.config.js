module.exports = {
  dependencies: {
    // On iOS this library would replace the notification delegate of expo-notifications.
    'react-native-notify-kit': { platforms: { ios: null } },
  },
};
