module.exports = {
  presets: ['babel-preset-expo'],
  // Imports only the Paper components that a file uses.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
