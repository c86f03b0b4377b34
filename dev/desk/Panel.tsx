import { type ReactElement, useState } from 'react';

import { ClockCard } from '@/dev/desk/ClockCard';
import { PanelCard } from '@/dev/desk/PanelCard';
import { usePhoneState } from '@/dev/phone/state';
import { PermissionSwitches } from '@/dev/screen/PermissionSwitches';
import { Switch } from '@/dev/screen/Switch';
import { Tray } from '@/dev/screen/Tray';

export function Panel(): ReactElement {
    const { phone } = window;
    const { armed, tray, allowed, failing, isAppOpen } = usePhoneState();
    const [sampleFailed, setSampleFailed] = useState(false);

    const handleLoadSample = (): void => {
        setSampleFailed(false);
        phone.loadSample().catch(() => setSampleFailed(true));
    };

    return (
        <aside
            className="panel"
            aria-label="Preview controls"
        >
            <header>
                <h1>Morrowpost preview</h1>
                <p>The real app on a pretend phone. Your notes stay in this browser.</p>
            </header>
            <div className="panel-column">
                <ClockCard />
                <PanelCard
                    title="Notification tray"
                    shortcut={
                        <button
                            disabled={tray.length === 0}
                            onClick={() => void phone.clearTray()}
                        >
                            Clear
                        </button>
                    }
                >
                    <Tray />
                    <footer>{armed.length === 1 ? '1 alert' : `${armed.length} alerts`} armed</footer>
                </PanelCard>
            </div>
            <div className="panel-column">
                <PanelCard title="App">
                    <button
                        className="action primary"
                        onClick={handleLoadSample}
                    >
                        Load sample data
                    </button>
                    {sampleFailed && <p role="alert">The sample could not be stored.</p>}
                    <button
                        className="action"
                        onClick={() => void (isAppOpen ? phone.closeApp() : phone.openApp())}
                    >
                        {isAppOpen ? 'Close the app' : 'Reopen the app'}
                    </button>
                </PanelCard>
                <PanelCard title="Permissions">
                    <PermissionSwitches
                        allowed={allowed}
                        onChange={(setting, isOn) => void phone.setAllowed(setting, isOn)}
                    />
                </PanelCard>
                <PanelCard title="Faults">
                    <div>
                        <Switch
                            label="Make scheduling fail"
                            isOn={failing.scheduling}
                            onChange={(isOn) => void phone.setFailing('scheduling', isOn)}
                        />
                        <Switch
                            label="Make writes fail"
                            isOn={failing.writes}
                            onChange={(isOn) => void phone.setFailing('writes', isOn)}
                        />
                    </div>
                </PanelCard>
            </div>
        </aside>
    );
}
