/** Runs in the page, and describes each layout fault that it finds there. */
export function findLayoutFaults() {
    const faults = [];
    const shown = [...document.querySelectorAll('main *')].filter((element) => element.checkVisibility({ visibilityProperty: true }) && !element.closest('[inert]'));
    const report = (fault, element) => faults.push(`${fault}: ${(element.ariaLabel || element.textContent).slice(0, 40)}`);
    const ancestors = (element) => (element.parentElement ? [element.parentElement, ...ancestors(element.parentElement)] : []);

    for (const element of shown) {
        const box = element.getBoundingClientRect();
        const style = getComputedStyle(element);
        if (element.matches('button, input, select, textarea, [role=switch], [role=tab], [role=radio], [role=checkbox], [role=menuitem]')) {
            if (Math.min(element.offsetWidth, element.offsetHeight) < 48) report('small target', element);
        }

        // Paper's own colours are the only ones with red and blue both above green.
        const [red, green, blue, alpha = 1] = style.backgroundColor.match(/[\d.]+/g).map(Number);
        const isAccent = box.width <= 36;
        if (alpha > 0.2 && red > green && blue > red && !isAccent) report('lilac', element);

        const hasWords = [...element.childNodes].some((node) => node.nodeType === Node.TEXT_NODE && /\w/.test(node.data));
        if (!hasWords || style.display === 'inline') continue;
        // A row's words may end in an ellipsis. A control's own label may not.
        const isLabel = element.closest('button, [role=tab], [role=menuitem]')?.innerText.trim().endsWith(element.innerText) && !element.closest('[aria-label]:not([role=dialog])');
        if (element.scrollWidth > element.clientWidth + 1 && (isLabel || style.textOverflow !== 'ellipsis')) report('cut short', element);

        const clip = ancestors(element).find((ancestor) => getComputedStyle(ancestor).overflowX !== 'visible');
        const edges = clip.getBoundingClientRect();
        if (getComputedStyle(clip).overflowX === 'hidden' && (box.left < edges.left - 1 || box.right > edges.right + 1)) report('clipped', element);
    }
    return faults;
}
