import type { ReactElement } from 'react';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/limits';
import { PanelCard } from '@/dev/desk/PanelCard';
import { usePhoneState } from '@/dev/phone/state';
import { PhoneClock } from '@/dev/screen/PhoneClock';
import { clock } from '@/dev/stand-ins/clock';

const JUMPS = { '+1 min': MINUTE_MS, '+10 min': 10 * MINUTE_MS, '+1 hour': HOUR_MS, '+1 day': DAY_MS, '+1 week': 7 * DAY_MS, '+1 year': 365 * DAY_MS };

const jump = (milliseconds: number): void => void window.phone.jump(milliseconds);

export function ClockCard(): ReactElement {
    const clockJump = usePhoneState((state) => state.clockJump);
    const nextAt = usePhoneState((state) => state.armed[0]?.nextAt);

    return (
        <PanelCard
            title="Clock"
            shortcut={
                <button
                    disabled={clockJump === 0}
                    onClick={() => jump(-clockJump)}
                >
                    Back to real time
                </button>
            }
        >
            <PhoneClock />
            <div className="jumps">
                {Object.entries(JUMPS).map(([label, milliseconds]) => (
                    <button
                        key={label}
                        className="action"
                        onClick={() => jump(milliseconds)}
                    >
                        {label}
                    </button>
                ))}
            </div>
            <button
                className="action"
                disabled={!nextAt}
                onClick={() => nextAt && jump(Date.parse(nextAt) - clock.now().getTime())}
            >
                Jump to the next alert
            </button>
        </PanelCard>
    );
}
