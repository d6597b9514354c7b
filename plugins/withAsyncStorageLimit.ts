import { AndroidConfig, type ConfigPlugin, withGradleProperties } from 'expo/config-plugins';

/** Sets the size limit of AsyncStorage's database on Android, whose default is 6 MB. */
const withAsyncStorageLimit: ConfigPlugin<{ sizeMegabytes: number }> = (
  config,
  { sizeMegabytes }
) =>
  withGradleProperties(config, modConfig => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(sizeMegabytes)
    );
    return modConfig;
  });

export default withAsyncStorageLimit;
