import type { Page } from '@playwright/test';

/** Records each toast from now on, so that no check races against one going away. */
export async function watchToasts(page: Page) {
    const toasts = await page.getByRole('status').evaluateHandle((status) => {
        const shown = new Map<Element, string>();
        new MutationObserver(() => {
            // The icon is a private-use character.
            if (status.textContent) shown.set(status.firstElementChild!, status.textContent.replace(/\p{Co}/gu, ''));
        }).observe(status, { subtree: true, childList: true, characterData: true });
        return shown;
    });
    return () => toasts.evaluate((shown) => [...shown.values()]);
}

/**
 * Call before the page loads. Notes each secret that enters the page, if only for a frame: in text, a value or an attribute.
 * The function that it returns adds those in the page and its accessibility tree right now, and starts afresh.
 */
export async function watchSecrets(page: Page, secrets: string[]) {
    const seen = new Set<string>();
    const check = (text: string) => secrets.forEach((secret) => text.includes(secret) && seen.add(secret));
    await page.exposeFunction('reportText', check);
    await page.addInitScript((secrets) => {
        const readPage = () => document.documentElement.outerHTML + [...document.querySelectorAll<HTMLInputElement>('input, textarea')].map(({ value }) => value);
        // A change can be undone before the observer runs, so what it replaced or removed is read too.
        const readChange = ({ oldValue, removedNodes }: MutationRecord) => [oldValue, ...[...removedNodes].map((node) => (node as Element).outerHTML ?? node.textContent)];
        new MutationObserver((changes) => {
            const text = readPage() + changes.map(readChange);
            for (const secret of secrets) if (text.includes(secret)) Reflect.get(window, 'reportText')(secret);
        }).observe(document, { subtree: true, childList: true, attributeOldValue: true, characterDataOldValue: true });
        Object.assign(window, { readPage });
    }, secrets);

    return async () => {
        check(await page.evaluate('readPage()'));
        check(await page.locator('body').ariaSnapshot());
        const found = secrets.filter((secret) => seen.has(secret));
        seen.clear();
        return found;
    };
}
