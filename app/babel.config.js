module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    production: {
      // Rewrites imports of Paper's index, so that only the components in use are bundled.
      plugins: ['react-native-paper/babel'],
    },
  },
};
