const { readFile, writeFile } = require('node:fs/promises');
const { join } = require('node:path');
const { withFinalizedMod, withXcodeProject } = require('expo/config-plugins');

const DEBUG_PLIST = 'Info-Debug.plist';
const LOCAL_NETWORKING = /(<key>NSAllowsLocalNetworking<\/key>\s*)<false\/>/;

/** Metro serves debug builds over HTTP. They get their own Info.plist, so that releases allow none. */
module.exports = function withDebugOnlyLocalHttp(config) {
  config = withXcodeProject(config, (mod) => {
    const folder = mod.modRequest.projectName;
    for (const { name, buildSettings } of Object.values(
      mod.modResults.pbxXCBuildConfigurationSection(),
    )) {
      if (name === 'Debug' && buildSettings.INFOPLIST_FILE === `${folder}/Info.plist`) {
        buildSettings.INFOPLIST_FILE = `"${folder}/${DEBUG_PLIST}"`;
      }
    }
    return mod;
  });
  return withFinalizedMod(config, [
    'ios',
    async (mod) => {
      const folder = join(mod.modRequest.platformProjectRoot, mod.modRequest.projectName);
      const release = await readFile(join(folder, 'Info.plist'), 'utf8');
      await writeFile(join(folder, DEBUG_PLIST), release.replace(LOCAL_NETWORKING, '$1<true/>'));
      return mod;
    },
  ]);
};
