export function sleep(milliseconds: number): Promise<void> {
    return new Promise((resolve) => setTimeout(resolve, milliseconds));
}

/** Lets the screen draw, and touches through, between two stretches of work. */
export function yieldToScreen(): Promise<void> {
    return sleep(0);
}
