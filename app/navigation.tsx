import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer, type NavigationState, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { enableScreens } from 'react-native-screens';

import { onDemand } from '@/app/on-demand';
import InboxScreen from '@/app/tabs/inbox';
import { ExactAlarmOffer } from '@/components/Settings/ExactAlarmOffer';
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

const PendingScreen = onDemand('Pending');
const RoutinesScreen = onDemand('Routines');
const SettingsScreen = onDemand('Settings');
const ThreadScreen = onDemand('Thread');
const SearchScreen = onDemand('Search');
const MessageEditorScreen = onDemand('MessageEditor');
const RoutineEditorScreen = onDemand('RoutineEditor');
const RingCheckScreen = onDemand('RingCheck');
const TutorialScreen = onDemand('Tutorial');
const BackupFlow = onDemand('BackupFlow');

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
                component={PendingScreen}
            />
            <Tab.Screen
                name="Routines"
                component={RoutinesScreen}
            />
            <Tab.Screen
                name="Settings"
                component={SettingsScreen}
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
                component={ThreadScreen}
            />
            <Stack.Screen
                name="Search"
                component={SearchScreen}
            />
            <Stack.Screen
                name="Compose"
                component={MessageEditorScreen}
            />
            <Stack.Screen
                name="EditMessage"
                component={MessageEditorScreen}
            />
            <Stack.Screen
                name="RoutineEditor"
                component={RoutineEditorScreen}
            />
            <Stack.Screen
                name="RingCheck"
                component={RingCheckScreen}
            />
            <Stack.Screen
                name="Tutorial"
                component={TutorialScreen}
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

export const Navigation = memo(function Navigation(): ReactNode {
    const dark = useIsDark();
    const { page } = usePalette();
    const theme = useMemo(() => ({ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background: page } }), [dark, page]);
    const navigation = useNavigationContainerRef<StackParams>();
    const [isReady, setIsReady] = useState(false);
    useFollowTaps(navigation, isReady);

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
});

const styles = StyleSheet.create({
    screens: { flex: 1 }
});
