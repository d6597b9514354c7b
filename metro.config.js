const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// A module loads at its first use, so the launch does not initialise charts, forms or reports.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// victory-native imports both the CommonJS and the ES build of the victory packages. Preferring the
// ES build, as on the web, bundles each once. Other packages keep React Native's main fields.
config.resolver.resolveRequest = (context, moduleName, platform) => {
  const mainFields = moduleName.startsWith('victory-') ? ['module', 'main'] : context.mainFields;
  return context.resolveRequest({ ...context, mainFields }, moduleName, platform);
};

module.exports = config;
