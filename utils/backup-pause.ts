/** Lets the screen draw, and touches through, between two stretches of work. */
export function yieldToScreen(): Promise<void> {
    return new Promise((resolve) => setTimeout(resolve, 0));
}
