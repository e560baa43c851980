const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const defaultConfig = getDefaultConfig(__dirname);
const apiUrl = process.env.MARU_API_URL ?? '';

function validateReleaseApiUrl() {
  if (!apiUrl.startsWith('https://') || !URL.canParse(apiUrl)) {
    throw new Error(
      `MARU_API_URL ("${apiUrl}") must be an https:// URL in a release bundle. See docs/phone-builds.md`,
    );
  }
}

module.exports = mergeConfig(defaultConfig, {
  // Babel inlines MARU_API_URL, so cached transforms are valid for one value.
  cacheVersion: `MARU_API_URL=${apiUrl}`,
  transformer: {
    // Metro calls this for every bundle, including one served from its cache.
    getTransformOptions(entryFiles, options, getDependencies) {
      if (!options.dev) {
        validateReleaseApiUrl();
      }
      return defaultConfig.transformer.getTransformOptions(
        entryFiles,
        options,
        getDependencies,
      );
    },
  },
});
