import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

const RECEIVER = 'app.notifee.core.RebootBroadcastReceiver';

/** Notifee's reboot receiver sets every alarm again whatever it is sent, so it is sent app updates too. */
const withUpdateReceiver: ConfigPlugin = (config) =>
    withAndroidManifest(config, (mod) => {
        const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
        application.receiver = [
            ...(application.receiver ?? []).filter(({ $ }) => $['android:name'] !== RECEIVER),
            {
                $: { 'android:name': RECEIVER, 'android:exported': 'false' },
                'intent-filter': [{ action: [{ $: { 'android:name': 'android.intent.action.MY_PACKAGE_REPLACED' } }] }]
            }
        ];
        return mod;
    });

export default withUpdateReceiver;
