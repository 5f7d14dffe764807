const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

/** Android caps AsyncStorage at 6 MB, which holds only about 2,300 cameras. */
module.exports = (config) =>
  withGradleProperties(config, (project) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      project.modResults,
      "AsyncStorage_db_size_in_MB",
      "64",
    );
    return project;
  });
