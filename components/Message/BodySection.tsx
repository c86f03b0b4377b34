import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { FormSection } from '@/components/ui/FormSection';
import { InlineError } from '@/components/ui/InlineError';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { MAX_BODY_CHARACTERS } from '@/constants/limits';
import { countCharacters, formatCount } from '@/utils/text';

const MIN_HEIGHT = 96;
/** Beyond this share of the window the text scrolls within the field, so the cursor stays above the keyboard. */
const MAX_WINDOW_SHARE = 0.22;

interface BodySectionProps {
    placeholder: string;
    autoFocus: boolean;
    /** Shown in place of the text. */
    mask?: ReactNode;
    children?: ReactNode;
}

/** The `body` field of whichever form it is in. */
export function BodySection({ placeholder, autoFocus, mask, children }: BodySectionProps): ReactNode {
    const { field, fieldState } = useController<{ body: string }>({ name: 'body' });
    const maxHeight = Math.max(MIN_HEIGHT, useWindowDimensions().height * MAX_WINDOW_SHARE);
    const count = countCharacters(field.value);
    const limit = formatCount(MAX_BODY_CHARACTERS);

    const counter = (
        <Text
            variant="caption"
            color={count > MAX_BODY_CHARACTERS ? 'danger' : 'textMuted'}
        >
            {Number.isFinite(count) ? `${formatCount(count)} / ${limit}` : `Far over ${limit}`}
        </Text>
    );
    return (
        <FormSection
            title="Message"
            icon="edit-3"
            aside={!mask && counter}
        >
            {mask || (
                <TextField
                    label="Message"
                    labelHidden
                    multiline
                    autoFocus={autoFocus}
                    placeholder={placeholder}
                    value={field.value}
                    invalid={fieldState.invalid}
                    style={[styles.body, { maxHeight }]}
                    onChangeText={field.onChange}
                />
            )}
            <InlineError message={fieldState.error?.message} />
            {children}
        </FormSection>
    );
}

const styles = StyleSheet.create({
    body: { minHeight: MIN_HEIGHT, textAlignVertical: 'top' }
});
