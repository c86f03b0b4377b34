import { create } from 'zustand';

import type { AlertStatus } from '@/types/scheduler';

/** Null until the first reconcile has finished. */
export const useAlertStatusStore = create<{ status: AlertStatus | null }>(() => ({ status: null }));
