import { CommonActions, type NavigationContainerRefWithCurrent, StackActions } from '@react-navigation/native';
import { useEffect } from 'react';

import { useTapStore } from '@/stores/useTapStore';
import type { StackParams } from '@/types/navigation';

/** Goes where a tapped notification leads, once navigation is ready. */
export function useFollowTaps(navigation: NavigationContainerRefWithCurrent<StackParams>, isReady: boolean): void {
    const destination = useTapStore((state) => state.destination);

    useEffect(() => {
        if (!isReady || !destination) return;
        useTapStore.setState({ destination: null });
        if (destination.screen === 'compose') return navigation.navigate('Compose');
        if (destination.screen !== 'thread') return navigation.dispatch(StackActions.popTo('Tabs', { screen: destination.screen === 'pending' ? 'Pending' : 'Inbox' }));

        // Compose has its draft. Any other editor stays underneath, with its typing.
        const kept = (navigation.getRootState()?.routes ?? []).filter(({ name }) => name !== 'Compose' && name !== 'Thread');
        navigation.dispatch(CommonActions.reset({ index: kept.length, routes: [...kept, { name: 'Thread', params: { threadId: destination.threadId } }] as { name: string }[] }));
    }, [navigation, isReady, destination]);

    useEffect(
        () =>
            navigation.addListener('state', () => {
                const route = navigation.getCurrentRoute();
                const threadId = route?.name === 'Thread' ? (route.params as StackParams['Thread']).threadId : null;
                useTapStore.setState({ inView: { threadId, composing: route?.name === 'Compose' } });
            }),
        [navigation]
    );
}
