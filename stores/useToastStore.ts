import { create } from 'zustand';

interface Toast {
    id: number;
    text: string;
    isProblem: boolean;
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(text: string, isProblem = false): void {
    useToastStore.setState(({ toast }) => ({ toast: { id: (toast?.id ?? 0) + 1, text, isProblem } }));
}

/** A failed alert takes the place of the good news. */
export function showOutcome({ alertFailed }: { alertFailed: boolean }, goodNews?: string): void {
    if (alertFailed) showToast("Couldn't set the alert; it will still appear in your Inbox.", true);
    else if (goodNews) showToast(goodNews);
}

export function hideToast(): void {
    useToastStore.setState({ toast: null });
}
