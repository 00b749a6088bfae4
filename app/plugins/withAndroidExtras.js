// What the Android project needs and no library's own plugin provides.
const { copyFile, mkdir } = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

async function addNotificationIcon(config) {
  const { projectRoot, platformProjectRoot } = config.modRequest;
  const folder = path.join(platformProjectRoot, 'app/src/main/res/drawable-xxxhdpi');
  await mkdir(folder, { recursive: true });
  await copyFile(
    path.join(projectRoot, 'assets/notification-icon.png'),
    path.join(folder, 'notification_icon.png'),
  );
  return config;
}

function editManifest(config) {
  // Sentry's own switch for native crashes misses the freeze reports of Android 11 and later, which would go unscrubbed.
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, 'io.sentry.anr.enable', 'false');

  // The picker needs it to take a photo, but only up to Android 9.
  for (const { $ } of config.modResults.manifest['uses-permission']) {
    if ($['android:name'] === 'android.permission.WRITE_EXTERNAL_STORAGE') $['android:maxSdkVersion'] = '28';
  }
  return config;
}

module.exports = (config) =>
  withAndroidManifest(withDangerousMod(config, ['android', addNotificationIcon]), editManifest);
