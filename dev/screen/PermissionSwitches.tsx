import type { ReactElement } from 'react';

import { Switch } from '@/dev/screen/Switch';
import type { SettingsPage } from '@/types/device';

const LABELS: [SettingsPage, string][] = [
    ['notifications', 'Allow notifications'],
    ['channel', 'Notes channel'],
    ['exactAlarms', 'Exact alarms'],
    ['battery', 'Unrestricted battery']
];

interface PermissionSwitchesProps {
    allowed: Record<SettingsPage, boolean>;
    onChange: (setting: SettingsPage, allowed: boolean) => void;
}

export function PermissionSwitches({ allowed, onChange }: PermissionSwitchesProps): ReactElement {
    return (
        <div>
            {LABELS.map(([setting, label]) => (
                <Switch
                    key={setting}
                    label={label}
                    isOn={allowed[setting]}
                    onChange={(isOn) => onChange(setting, isOn)}
                />
            ))}
            <Switch
                label="Pause app activity if unused"
                isOn={!allowed.unusedApps}
                onChange={(isOn) => onChange('unusedApps', !isOn)}
            />
        </div>
    );
}
