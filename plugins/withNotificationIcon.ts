import { cp, mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';

/** Installs a 96 px white-on-clear picture as a 24 dp drawable. Android scales it down for coarser screens. */
const withNotificationIcon: ConfigPlugin<{ name: string; image: string }> = (config, { name, image }) =>
    withDangerousMod(config, [
        'android',
        async (mod) => {
            const resources = join(mod.modRequest.platformProjectRoot, 'app/src/main/res');
            await cp(join(mod.modRequest.projectRoot, image), join(resources, `drawable-xxxhdpi/${name}.png`));
            // Only JavaScript names the icon, so resource shrinking would take it for unused.
            await mkdir(join(resources, 'raw'), { recursive: true });
            await writeFile(join(resources, `raw/keep_${name}.xml`), `<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@drawable/${name}" />\n`);
            return mod;
        }
    ]);

export default withNotificationIcon;
