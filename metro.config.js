const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// A module loads at its first use, so the launch does not initialise charts, forms or reports.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// victory-native imports both the CommonJS and the ES build of the victory packages. With `module`
// among the main fields, as on the web, each is bundled once.
config.resolver.resolverMainFields = ['react-native', 'browser', 'module', 'main'];

module.exports = config;
