import '@/dev/desk/desk.css';

import regular from '@expo-google-fonts/kanit/400Regular/Kanit_400Regular.ttf';
import bold from '@expo-google-fonts/kanit/700Bold/Kanit_700Bold.ttf';
import { loadAsync } from 'expo-font';
import type { ComponentType, ReactElement, SyntheticEvent } from 'react';

import { FONTS } from '@/constants/typography';
import { Panel } from '@/dev/desk/Panel';
import type { Phone } from '@/dev/phone/types';
import { ignore } from '@/utils/queue';

/** The wide window. The frame holds this same page, because the app's dialogs and breakpoints need a window of a phone's size. */
export async function startDesk(connect: (framed: Phone) => void): Promise<ComponentType> {
    await loadAsync({ [FONTS.regular]: regular, [FONTS.bold]: bold }).catch(ignore);

    const handleLoad = ({ currentTarget: { contentWindow } }: SyntheticEvent<HTMLIFrameElement>): void => {
        if (contentWindow) connect(contentWindow.phone);
    };

    return function Desk(): ReactElement {
        return (
            <div className="system desk">
                <iframe
                    title="Morrowpost on a phone"
                    src={location.pathname}
                    onLoad={handleLoad}
                />
                <Panel />
            </div>
        );
    };
}
