const productionConfig = require('../app.json');

// Asset paths are relative to the project root, which is one level deeper here.
const { expo } = JSON.parse(JSON.stringify(productionConfig).replaceAll('./assets/', '../assets/'));

module.exports = { ...expo, platforms: [...expo.platforms, 'web'], web: { favicon: require.resolve(expo.icon) } };
