import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

interface OutOfReachProps extends ViewProps {
    when: boolean;
}

/** Keeps what it holds in sight, but away from screen readers and the keyboard's focus. */
export function OutOfReach({ when, ...rest }: OutOfReachProps): ReactNode {
    // Never flattened, so that switching does not move its children to another native view.
    return (
        <View
            collapsable={false}
            {...{ 'aria-hidden': when, inert: when }}
            {...rest}
        />
    );
}
