import type { ReactElement } from 'react';

interface SwitchProps {
    label: string;
    isOn: boolean;
    onChange: (isOn: boolean) => void;
}

export function Switch({ label, isOn, onChange }: SwitchProps): ReactElement {
    return (
        <button
            className="switch"
            role="switch"
            aria-checked={isOn}
            onClick={() => onChange(!isOn)}
        >
            {label}
        </button>
    );
}
