const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;

/** Google Play requires this flag of an app with which an employer tracks staff locations. */
module.exports = function withMonitoringToolFlag(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = getMainApplicationOrThrow(modConfig.modResults);
    addMetaDataItemToMainApplication(application, 'isMonitoringTool', 'enterprise_management');
    return modConfig;
  });
};
