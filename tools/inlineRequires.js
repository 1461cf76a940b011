/** Has Metro load each module when it is first used, so the first screen waits only for its own. */
exports.withInlineRequires = (config) => ({
  ...config,
  transformer: {
    ...config.transformer,
    getTransformOptions: async () => ({
      transform: { experimentalImportSupport: true, inlineRequires: true },
    }),
  },
});
