import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Speaks the text when it appears. On a phone, the alert role alone does not. */
export function useAnnouncement(text: string | null | undefined): void {
    useEffect(() => {
        if (!text) return;
        // Unless it is queued, VoiceOver cuts it off to speak of a change of screen.
        if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
        else AccessibilityInfo.announceForAccessibility(text);
    }, [text]);
}
