import { Feather, type FeatherIconName } from '@react-native-vector-icons/feather/static';
import type { ReactNode } from 'react';

import type { ColorName } from '@/constants/palette';
import { usePalette } from '@/hooks/usePalette';

export type IconName = FeatherIconName;

/** Icons are decoration: the control around one carries the name. Paper draws its icons through this too. */
export function Glyph({ name, size, color }: { name: string; size: number; color?: string }): ReactNode {
    return (
        <Feather
            aria-hidden
            name={name as IconName}
            size={size}
            color={color}
        />
    );
}

interface IconProps {
    name: IconName;
    size: number;
    color: ColorName;
}

export function Icon({ color, ...rest }: IconProps): ReactNode {
    return (
        <Glyph
            color={usePalette()[color]}
            {...rest}
        />
    );
}
