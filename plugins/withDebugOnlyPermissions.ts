import { join } from 'node:path';

import { type ConfigPlugin, withDangerousMod, XML } from 'expo/config-plugins';

/** Writes a release manifest that removes the permissions. `blockedPermissions` would take them from the dev client too. */
const withDebugOnlyPermissions: ConfigPlugin<string[]> = (config, permissions) =>
    withDangerousMod(config, [
        'android',
        async (mod) => {
            const manifest = {
                $: { 'xmlns:android': 'http://schemas.android.com/apk/res/android', 'xmlns:tools': 'http://schemas.android.com/tools' },
                'uses-permission': permissions.map((name) => ({ $: { 'android:name': name, 'tools:node': 'remove' } }))
            };
            await XML.writeXMLAsync({ path: join(mod.modRequest.platformProjectRoot, 'app/src/release/AndroidManifest.xml'), xml: { manifest } });
            return mod;
        }
    ]);

export default withDebugOnlyPermissions;
