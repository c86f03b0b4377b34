import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks the text when it appears. On a phone, the alert role alone does not. */
export function useAnnouncement(text: string | null | undefined): void {
    useEffect(() => {
        if (text) AccessibilityInfo.announceForAccessibility(text);
    }, [text]);
}
