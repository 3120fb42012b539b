module.exports = {
  presets: ['babel-preset-expo'],
  // Paper's index loads all of its components. This imports only those in use.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
