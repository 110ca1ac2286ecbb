const { withAndroidXml } = require("./with-android-xml");

/** Asked for by Expo's template or by a library, and never used. */
const UNUSED = [
  "android.permission.INTERNET",
  "android.permission.FOREGROUND_SERVICE",
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.READ_MEDIA_IMAGES",
  "android.permission.RECORD_AUDIO",
  "android.permission.SYSTEM_ALERT_WINDOW",
  "com.google.android.c2dm.permission.RECEIVE",
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
];

/** From ShortcutBadger, which expo-notifications brings. We set no badges. */
const LAUNCHER_BADGES = [
  "android.permission.READ_APP_BADGE",
  "com.anddoes.launcher.permission.UPDATE_COUNT",
  "com.htc.launcher.permission.READ_SETTINGS",
  "com.htc.launcher.permission.UPDATE_SHORTCUT",
  "com.huawei.android.launcher.permission.CHANGE_BADGE",
  "com.huawei.android.launcher.permission.READ_SETTINGS",
  "com.huawei.android.launcher.permission.WRITE_SETTINGS",
  "com.majeur.launcher.permission.UPDATE_BADGE",
  "com.oppo.launcher.permission.READ_SETTINGS",
  "com.oppo.launcher.permission.WRITE_SETTINGS",
  "com.sec.android.provider.badge.permission.READ",
  "com.sec.android.provider.badge.permission.WRITE",
  "com.sonyericsson.home.permission.BROADCAST_BADGE",
  "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
  "com.vivo.notification.permission.BADGE_ICON",
  "me.everything.badger.permission.BADGE_COUNT_READ",
  "me.everything.badger.permission.BADGE_COUNT_WRITE",
];

/** expo-image-picker will not open the camera without it before Android 10. */
const STORAGE_ON_OLD_PHONES = {
  "android:name": "android.permission.WRITE_EXTERNAL_STORAGE",
  "android:maxSdkVersion": "28",
  "tools:node": "replace",
};

/**
 * Takes permissions out of the release build alone, because a debug build needs
 * the network to reach Metro.
 *
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = (config) =>
  withAndroidXml(config, {
    file: "release/AndroidManifest.xml",
    xml: {
      manifest: {
        $: {
          "xmlns:android": "http://schemas.android.com/apk/res/android",
          "xmlns:tools": "http://schemas.android.com/tools",
        },
        "uses-permission": [
          ...[...UNUSED, ...LAUNCHER_BADGES].map((name) => ({
            $: { "android:name": name, "tools:node": "remove" },
          })),
          { $: STORAGE_ON_OLD_PHONES },
        ],
      },
    },
  });
