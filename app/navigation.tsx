import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer, type NavigationState, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { enableScreens } from 'react-native-screens';

import { preloadScreens, SCREENS } from '@/app/screens';
import InboxScreen from '@/app/tabs/inbox';
import { ExactAlarmOffer } from '@/components/Settings/ExactAlarmOffer';
import { onDemand } from '@/components/ui/onDemand';
import { OutOfReach } from '@/components/ui/OutOfReach';
import { TabBar } from '@/components/ui/TabBar';
import { Toast } from '@/components/ui/Toast';
import { useFollowTaps } from '@/hooks/useFollowTaps';
import { useIsDark, usePalette } from '@/hooks/usePalette';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { useBackupStore } from '@/stores/useBackupStore';
import { useHoldStore } from '@/stores/useHoldStore';
import { useOfferStore } from '@/stores/useOfferStore';
import { hideToast } from '@/stores/useToastStore';
import type { StackParams, TabParams } from '@/types/navigation';

// Already on for phones. Elsewhere, tabs that are not showing would stay in reach of the keyboard.
enableScreens();

const Tab = createBottomTabNavigator<TabParams>();
const Stack = createNativeStackNavigator<StackParams>();
const BackupFlow = onDemand(() => import('@/components/Backup/BackupFlow'));

function Tabs(): ReactNode {
    return (
        <Tab.Navigator
            screenOptions={{ headerShown: false }}
            tabBar={(props) => <TabBar {...props} />}
        >
            <Tab.Screen
                name="Inbox"
                component={InboxScreen}
            />
            <Tab.Screen
                name="Pending"
                component={SCREENS.Pending}
            />
            <Tab.Screen
                name="Routines"
                component={SCREENS.Routines}
            />
            <Tab.Screen
                name="Settings"
                component={SCREENS.Settings}
            />
        </Tab.Navigator>
    );
}

function Routes(): ReactNode {
    const reducedMotion = useReducedMotion();
    return (
        <Stack.Navigator screenOptions={{ headerShown: false, animation: reducedMotion ? 'none' : 'slide_from_right' }}>
            <Stack.Screen
                name="Tabs"
                component={Tabs}
            />
            <Stack.Screen
                name="Thread"
                component={SCREENS.Thread}
            />
            <Stack.Screen
                name="Search"
                component={SCREENS.Search}
            />
            <Stack.Screen
                name="Compose"
                component={SCREENS.MessageEditor}
            />
            <Stack.Screen
                name="EditMessage"
                component={SCREENS.MessageEditor}
            />
            <Stack.Screen
                name="RoutineEditor"
                component={SCREENS.RoutineEditor}
            />
            <Stack.Screen
                name="RingCheck"
                component={SCREENS.RingCheck}
            />
            <Stack.Screen
                name="Tutorial"
                component={SCREENS.Tutorial}
            />
        </Stack.Navigator>
    );
}

/** What any screen can raise over the others. */
function WithOverlays({ children }: { children: ReactNode }): ReactNode {
    const isCovered = useHoldStore(({ overlays }) => overlays > 0);
    const isBackingUp = useBackupStore(({ flow }) => flow !== null);
    const offersExactAlarms = useOfferStore(({ exactAlarms }) => exactAlarms);
    return (
        <GestureHandlerRootView>
            <OutOfReach
                when={isCovered}
                style={styles.screens}
            >
                {children}
            </OutOfReach>
            {isBackingUp && <BackupFlow />}
            {offersExactAlarms && <ExactAlarmOffer />}
            <Toast />
        </GestureHandlerRootView>
    );
}

function uncoverBackButton(state: NavigationState | undefined): void {
    if (state && state.index > 0) hideToast();
}

export function Navigation(): ReactNode {
    const dark = useIsDark();
    const { page } = usePalette();
    const theme = useMemo(() => ({ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background: page } }), [dark, page]);
    const navigation = useNavigationContainerRef<StackParams>();
    const [isReady, setIsReady] = useState(false);
    useFollowTaps(navigation, isReady);
    useEffect(() => preloadScreens(), []);

    return (
        <WithOverlays>
            <NavigationContainer
                ref={navigation}
                theme={theme}
                documentTitle={{ enabled: false }}
                onReady={() => setIsReady(true)}
                onStateChange={uncoverBackButton}
            >
                <Routes />
            </NavigationContainer>
        </WithOverlays>
    );
}

const styles = StyleSheet.create({
    screens: { flex: 1 }
});
