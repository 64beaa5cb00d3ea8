const { readFile, writeFile } = require('node:fs/promises');
const { join } = require('node:path');
const { withFinalizedMod } = require('expo/config-plugins');

const PROVIDER = 'QuickLog.java';

/** Replaces the empty provider class that react-native-android-widget generates. */
module.exports = function withMidnightRedraw(config) {
  return withFinalizedMod(config, [
    'android',
    async (mod) => {
      const appPackage = mod.android.package;
      const sources = join(mod.modRequest.platformProjectRoot, 'app/src/main/java');
      const template = await readFile(join(__dirname, PROVIDER), 'utf8');
      await writeFile(
        join(sources, ...appPackage.split('.'), 'widget', PROVIDER),
        template.replace('APP_PACKAGE', appPackage),
      );
      return mod;
    },
  ]);
};
