import { AndroidConfig, type ConfigPlugin, withGradleProperties } from 'expo/config-plugins';

// 5,000 posts with ten versions each take about 800 MB when every text has its maximum length in
// three-byte characters. The value is a limit: SQLite allocates only what it stores.
const MAX_DATABASE_SIZE_MB = 1024;

/** Raises AsyncStorage's size limit on Android, which is 6 MB by default. */
const withAsyncStorageSize: ConfigPlugin = (config) =>
  withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(MAX_DATABASE_SIZE_MB),
    );
    return modConfig;
  });

export default withAsyncStorageSize;
