const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * Selects the agent and the rules of modules/database-backup for Android's backup and transfer.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withDatabaseBackup(config) {
  return withAndroidManifest(config, (modConfig) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults).$, {
      'android:backupAgent': 'app.luffline.databasebackup.DatabaseBackupAgent',
      // Without it, declaring an agent selects key-value backup, which ignores the rules.
      'android:fullBackupOnly': 'true',
      'android:fullBackupContent': '@xml/backup_rules',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    return modConfig;
  });
};
