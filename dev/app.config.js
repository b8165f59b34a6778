const { expo } = require('../app.json');

// Plugins and native assets only matter to a native build, which uses the root.
module.exports = {
  name: `${expo.name} Dev`,
  slug: `${expo.slug}-dev`,
  orientation: expo.orientation,
  userInterfaceStyle: expo.userInterfaceStyle,
  platforms: [...expo.platforms, 'web'],
  web: { bundler: 'metro', output: 'single' },
};
