module.exports = {
  presets: ['module:@react-native/babel-preset'],
  overrides: [
    {
      // The plugin inlines every process.env access, so apply it only to the
      // file that reads MARU_API_URL.
      test: './index.js',
      plugins: ['transform-inline-environment-variables'],
    },
  ],
};
