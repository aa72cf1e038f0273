const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

/** Keeps expo-sqlite's directory, whose databases hold daily health totals, out of iOS backups. */
module.exports = function withBackupExclusion(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'backup-exclusion',
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions:/,
      offset: 0,
      newSrc:
        '    createBackupExcludedDirectory(at: URL.documentsDirectory.appendingPathComponent("SQLite"))',
      src: modConfig.modResults.contents,
      comment: '//',
    }).contents;
    return modConfig;
  });
};
