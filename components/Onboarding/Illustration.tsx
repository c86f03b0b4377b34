import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import type { ColorName } from '@/constants/palette';
import { usePalette } from '@/hooks/usePalette';

export interface Shape {
    /** Left, top, width and height within the shape that holds it. */
    box: [number, number, number, number];
    fill: ColorName;
    /** Fully round unless given. */
    radius?: number;
    degrees?: number;
    icon?: [IconName, ColorName];
    /** Drawn inside it, and cut to its edge. */
    holds?: Shape[];
}

const WIDTH = 272;
const HEIGHT = 220;

function Shapes({ shapes }: { shapes: Shape[] }): ReactNode {
    const palette = usePalette();
    return shapes.map(({ box: [left, top, width, height], fill, radius = Math.min(width, height) / 2, degrees = 0, icon, holds }, index) => (
        <View
            key={index}
            style={[styles.shape, { left, top, width, height, borderRadius: radius, backgroundColor: palette[fill], transform: [{ rotate: `${degrees}deg` }] }]}
        >
            {holds && <Shapes shapes={holds} />}
            {icon && (
                <Icon
                    name={icon[0]}
                    size={Math.round(height * 0.52)}
                    color={icon[1]}
                />
            )}
        </View>
    ));
}

interface IllustrationProps {
    shapes: Shape[];
    height: number;
}

/** Drawn from plain views, so it follows the theme and adds no image or drawing library to the app. */
export function Illustration({ shapes, height }: IllustrationProps): ReactNode {
    return (
        <View
            aria-hidden
            style={[styles.frame, { height }]}
        >
            <View style={[styles.canvas, { transform: [{ scale: height / HEIGHT }] }]}>
                <Shapes shapes={shapes} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { alignItems: 'center', justifyContent: 'center' },
    canvas: { width: WIDTH, height: HEIGHT },
    shape: { position: 'absolute', alignItems: 'center', justifyContent: 'center', overflow: 'hidden' }
});
