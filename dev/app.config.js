const { expo: phoneConfig } = require('../app.json');

module.exports = {
  name: 'Inkfold preview',
  slug: 'inkfold-preview',
  version: phoneConfig.version,
  experiments: phoneConfig.experiments,
  platforms: ['web'],
  web: { bundler: 'metro', output: 'single' },
};
