import { type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, TextInput, type TextInputProps, View, type ViewStyle } from 'react-native';

import { InlineError } from '@/components/ui/InlineError';
import { scriptStyle, Text } from '@/components/ui/Text';
import { RADIUS, TOUCH_TARGET } from '@/constants/metrics';
import { TYPE_SCALE } from '@/constants/typography';
import { usePalette } from '@/hooks/usePalette';

interface TextFieldProps extends TextInputProps {
    label: string;
    value: string;
    /** Where a heading or a placeholder already shows the name. */
    labelHidden?: boolean;
    error?: string;
    /** Marks the field while its error shows elsewhere. */
    invalid?: boolean;
    frameStyle?: StyleProp<ViewStyle>;
}

export function TextField({ label, labelHidden = false, error, invalid = error !== undefined, frameStyle, style, ...rest }: TextFieldProps): ReactNode {
    const palette = usePalette();
    const [focused, setFocused] = useState(false);
    // The cursor starts after any text that is already there, and is then the user's.
    const [selection, setSelection] = useState<TextInputProps['selection']>({ start: rest.value.length });
    const borderColor = invalid ? palette.danger : focused ? palette.brandInk : palette.outline;
    return (
        <View style={[styles.frame, frameStyle]}>
            {!labelHidden && (
                <Text
                    aria-hidden
                    numberOfLines={1}
                    adjustsFontSizeToFit
                    variant="label"
                    color="textMuted"
                >
                    {label}
                </Text>
            )}
            <TextInput
                aria-label={label}
                aria-invalid={invalid}
                placeholderTextColor={palette.textMuted}
                selectionColor={palette.brand}
                style={[styles.input, scriptStyle(rest.value), { color: palette.text, backgroundColor: palette.field, borderColor }, style]}
                selection={rest.autoFocus ? selection : undefined}
                onLayout={() => setSelection(undefined)}
                onFocus={() => setFocused(true)}
                onBlur={() => setFocused(false)}
                {...rest}
            />
            <InlineError message={error} />
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { gap: 6 },
    // The border shows the focus.
    input: {
        ...TYPE_SCALE.body,
        minHeight: TOUCH_TARGET,
        paddingVertical: 11,
        paddingHorizontal: 14,
        borderRadius: RADIUS.input,
        borderWidth: 1.5,
        outlineStyle: 'solid',
        outlineWidth: 0
    }
});
