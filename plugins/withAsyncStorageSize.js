const { AndroidConfig, withGradleProperties } = require('expo/config-plugins')

/** Android's AsyncStorage stops at 6 MB, which a library's summaries and translations outgrow. */
module.exports = (config, { megabytes }) =>
  withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      String(megabytes),
    )
    return mod
  })
