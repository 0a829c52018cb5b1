const path = require('node:path');

/** Replaces an asset with its path under assets/, so that a test can tell which image or clip was used. */
module.exports = {
  process(_source, filename) {
    const assetPath = path.relative('assets', filename).replaceAll(path.sep, '/');
    return { code: `module.exports = ${JSON.stringify(assetPath)};` };
  },
};
