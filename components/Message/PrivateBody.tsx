import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { BodySection } from '@/components/Message/BodySection';
import { TimeInTextChip } from '@/components/Message/TimeChips';
import { Strip } from '@/components/ui/Strip';
import { MAX_TEXT_UNITS } from '@/constants/limits';
import { useIsAppActive } from '@/hooks/useIsAppActive';
import { useSettings } from '@/hooks/useSettings';
import type { EditorStart } from '@/services/editorService';
import type { MessageForm } from '@/types/entities';

interface PrivateBodyProps {
    start: EditorStart;
}

/** A note's text, unless it was sealed or pending text is hidden. */
export function PrivateBody({ start: { kind, values } }: PrivateBodyProps): ReactNode {
    const body = useWatch<MessageForm, 'body'>({ name: 'body' });
    const { hidePendingText } = useSettings();
    const [isRevealed, setIsRevealed] = useState(kind === 'new' || kind === 'copy');
    if (!useIsAppActive() && isRevealed && body !== '') setIsRevealed(false);

    let mask: ReactNode = null;
    if (values.sealed)
        mask = (
            <Strip
                icon="lock"
                tone="neutral"
                text="Sealed until it arrives"
            />
        );
    else if (hidePendingText && !isRevealed)
        mask = (
            <Strip
                icon="eye-off"
                tone="neutral"
                text="Hidden message"
                actions={[{ label: 'Reveal', onPress: () => setIsRevealed(true) }]}
            />
        );

    return (
        <BodySection
            placeholder="Dear future me…"
            autoFocus={kind === 'new' || kind === 'draft'}
            mask={mask}
        >
            {!mask && body.length <= MAX_TEXT_UNITS && <TimeInTextChip text={body} />}
        </BodySection>
    );
}
