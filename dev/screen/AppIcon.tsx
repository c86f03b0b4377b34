import type { ReactElement } from 'react';
import { Image } from 'react-native';

interface AppIconProps {
    size: number;
}

export function AppIcon({ size }: AppIconProps): ReactElement {
    return (
        <Image
            source={require('@/assets/favicon.png')}
            style={{ width: size, height: size }}
        />
    );
}
