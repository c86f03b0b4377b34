import type { ReactElement } from 'react';

import { PickerFrame } from '@/components/ui/PickerFrame';
import type { PickerProps } from '@/types/device';

// Without a limit the browser takes six digits for the year.
const LAST_DATE = '9999-12-31';

export function BrowserPicker({ mode, label, value, onChange }: PickerProps): ReactElement {
    return (
        <PickerFrame
            icon={mode === 'date' ? 'calendar' : 'clock'}
            label={label}
        >
            <input
                className="picker"
                type={mode}
                aria-label={label}
                max={mode === 'date' ? LAST_DATE : undefined}
                value={value}
                onChange={(event) => onChange(event.target.value)}
                onClick={(event) => event.currentTarget.showPicker()}
            />
        </PickerFrame>
    );
}
