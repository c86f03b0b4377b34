import assert from 'node:assert/strict';
import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { test } from 'node:test';

import { AndroidConfig, XML } from 'expo/config-plugins';

import { PALETTES } from '@/constants/palette';
import { runExpo, scratchFolder } from '@/scripts/native/expo';

type Manifest = AndroidConfig.Manifest.AndroidManifest;

const root = scratchFolder();
for (const entry of ['package.json', 'app.config.ts', 'plugins', 'assets']) cpSync(entry, join(root, entry), { recursive: true });
symlinkSync(resolve('node_modules'), join(root, 'node_modules'), 'junction');
runExpo('prebuild', root, '--no-install');

const read = (path: string): string => readFileSync(join(root, path), 'utf8');
const readResource = (path: string): string => read(`android/app/src/main/res/${path}`);
const readManifest = async (variant: string): Promise<Manifest> => (await XML.parseXMLAsync(read(`android/app/src/${variant}/AndroidManifest.xml`))) as Manifest;
const readApplication = async (): Promise<AndroidConfig.Manifest.ManifestApplication> => AndroidConfig.Manifest.getMainApplicationOrThrow(await readManifest('main'));

async function readPermissions(variant: string): Promise<{ added: string[]; removed: string[] }> {
    const entries = (await readManifest(variant)).manifest['uses-permission'] ?? [];
    const names = (removed: boolean): string[] =>
        entries.flatMap(({ $ }) => (($['tools:node'] === 'remove') === removed ? [$['android:name'].replace('android.permission.', '')] : [])).sort();
    return { added: names(false), removed: names(true) };
}

test("Gradle looks for Notifee's core in its npm package, and nowhere else", () => {
    const [, folder] = /exclusiveContent \{[^]*?rootProject\.uri\('(.+?)'\)[^]*?includeGroup 'app\.notifee'/.exec(read('android/build.gradle')) ?? [];
    assert.ok(folder && existsSync(join(root, 'android', folder, 'app/notifee/core/maven-metadata.xml')));
});

test("Android runs Hermes, and is not minified, which could break Notifee's reflection", () => {
    assert.match(read('android/app/build.gradle'), /applicationId 'app\.morrowpost'/);
    assert.match(read('android/gradle.properties'), /^hermesEnabled=true$/m);
    assert.doesNotMatch(read('android/gradle.properties'), /enable(Minify|Proguard)InReleaseBuilds=true/);
});

test('Android asks only for the permissions in use', async () => {
    assert.deepEqual(await readPermissions('main'), {
        added: ['INTERNET', 'POST_NOTIFICATIONS', 'RECEIVE_BOOT_COMPLETED', 'SCHEDULE_EXACT_ALARM', 'SYSTEM_ALERT_WINDOW', 'VIBRATE'],
        removed: ['BROADCAST_CLOSE_SYSTEM_DIALOGS', 'FOREGROUND_SERVICE', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE']
    });
});

test('a release build has no network, and the dev client keeps it', async () => {
    assert.deepEqual(await readPermissions('release'), { added: [], removed: ['ACCESS_NETWORK_STATE', 'INTERNET', 'SYSTEM_ALERT_WINDOW'] });
    assert.deepEqual((await readPermissions('debug')).removed, []);
});

test("Android's cloud backup is off", async () => {
    assert.equal((await readApplication()).$['android:allowBackup'], 'false');
});

test('an app update sets the alarms again', async () => {
    const receivers = (await readApplication()).receiver ?? [];
    assert.deepEqual(
        receivers.map((receiver) => [receiver.$['android:name'], receiver.$['android:exported'], receiver['intent-filter']?.[0]?.action?.[0]?.$['android:name']]),
        [['app.notifee.core.RebootBroadcastReceiver', 'false', 'android.intent.action.MY_PACKAGE_REPLACED']]
    );
});

test('the notification icon is installed and kept, beside a themed launcher icon', () => {
    assert.equal(readResource('drawable-xxxhdpi/notification_icon.png'), read('assets/notification-icon.png'));
    assert.match(readResource('raw/keep_notification_icon.xml'), /tools:keep="@drawable\/notification_icon"/);
    assert.match(readResource('mipmap-anydpi-v26/ic_launcher.xml'), /<monochrome /);
});

test("the splash is one colour in both themes, and Android's dialogs take the palette's", () => {
    const color = (folder: string, name: string): string | undefined => new RegExp(`name="${name}">(.+?)<`).exec(readResource(`${folder}/colors.xml`))?.[1];
    assert.deepEqual([color('values', 'splashscreen_background'), color('values-night', 'splashscreen_background')], [PALETTES.light.brand, undefined]);
    assert.deepEqual([color('values', 'colorAccent'), color('values-night', 'colorAccent')], [PALETTES.light.brandInk, PALETTES.dark.brandInk]);
    assert.match(readResource('values/styles.xml'), /name="colorAccent">@color\/colorAccent</);
});

test('iOS has the name, both themes and iPads, and starts its JavaScript without a window', () => {
    const plist = read('ios/Morrowpost/Info.plist');
    assert.match(plist, /CFBundleDisplayName<\/key>\s*<string>Morrowpost</);
    assert.match(plist, /UIUserInterfaceStyle<\/key>\s*<string>Automatic</);
    // Under scenes, a notification action that launches the app would run no JavaScript.
    assert.doesNotMatch(plist, /UIApplicationSceneManifest/);
    assert.match(plist, /UISupportedInterfaceOrientations~ipad[^]*?LandscapeLeft/);
    assert.match(read('ios/Morrowpost.xcodeproj/project.pbxproj'), /PRODUCT_BUNDLE_IDENTIFIER = "?app\.morrowpost"?;[^]*TARGETED_DEVICE_FAMILY = "1,2"/);
});

test("iOS asks for no push, no background mode, and no access beyond the dev client's local network", () => {
    const plist = read('ios/Morrowpost/Info.plist');
    assert.deepEqual(plist.match(/\w+UsageDescription|UIBackgroundModes/g), ['NSLocalNetworkUsageDescription']);
    assert.doesNotMatch(read('ios/Morrowpost/Morrowpost.entitlements'), /<key>/);
});
