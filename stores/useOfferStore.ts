import { create } from 'zustand';

type Offer = 'exactAlarms' | 'unusedApps' | 'backup';

/** What a save has made worth offering. */
export const useOfferStore = create<Record<Offer, boolean>>(() => ({ exactAlarms: false, unusedApps: false, backup: false }));

export function setOffer(offer: Offer, showing: boolean): void {
    useOfferStore.setState({ [offer]: showing });
}
