const { AndroidConfig, withAndroidManifest, withEntitlementsPlist, withPlugins } = require("expo/config-plugins");

/** What Expo's template and the libraries declare for features that this app does not use. */
const UNUSED_PERMISSIONS = [
  "android.permission.ACCESS_WIFI_STATE",
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.RECEIVE_BOOT_COMPLETED",
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.VIBRATE",
  // androidx.biometric, under expo-secure-store
  "android.permission.USE_BIOMETRIC",
  "android.permission.USE_FINGERPRINT",
  // Firebase Messaging and Play's install referrer, under expo-notifications
  "android.permission.WAKE_LOCK",
  "com.google.android.c2dm.permission.RECEIVE",
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
  // ShortcutBadger, under expo-notifications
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
  "me.everything.badger.permission.BADGE_COUNT_READ",
  "me.everything.badger.permission.BADGE_COUNT_WRITE",
];

const withCameraNeeds = (config) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    // expo-image-picker needs storage only to open the camera on Android 9 and older.
    for (const { $: permission } of manifest["uses-permission"])
      if (permission["android:name"].endsWith(".WRITE_EXTERNAL_STORAGE")) permission["android:maxSdkVersion"] = "28";
    // Play would otherwise hide the app from phones with a fixed-focus camera.
    manifest["uses-feature"] = ["android.hardware.camera", "android.hardware.camera.autofocus"].map((name) => ({
      $: { "android:name": name, "android:required": "false" },
    }));
    return mod;
  });

/** Notifications are local, and a free Apple account cannot sign an app that claims push. */
const withoutPush = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults["aps-environment"];
    return mod;
  });

/** Listed first in app.json, since the first plugin has the last word. */
module.exports = (config) =>
  withPlugins(config, [
    [AndroidConfig.Permissions.withBlockedPermissions, UNUSED_PERMISSIONS],
    withCameraNeeds,
    withoutPush,
  ]);
