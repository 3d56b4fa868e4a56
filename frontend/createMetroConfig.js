const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

// The app has no native tabs. Without this Expo CLI option, the Android bundle holds their Material Symbols font.
process.env.EXPO_ROUTER_DISABLE_NATIVE_TABS_MD = '1';

/** Shared by both Expo projects. Run Expo from this directory: Tailwind reads its config from the working directory. */
module.exports = function createMetroConfig(projectRoot) {
  return withNativeWind(getDefaultConfig(projectRoot), {
    input: path.join(__dirname, 'src/global.css'),
    configPath: path.join(__dirname, 'tailwind.config.ts'),
    // NativeWind's default of 14 would take the spacing scale off the 4-point grid.
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
