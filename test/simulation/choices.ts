import * as fc from 'fast-check';

import type { Phone } from '@/test/simulation/phone';

/** Things that can happen, by name: how often, with which random fields, and what each does. */
export type Choices<Result> = Record<string, { weight: number; fields?: Record<string, fc.Arbitrary<unknown>>; make: (phone: Phone, step) => Result }>;

/** Plain data, so that a failing history shrinks and prints. */
export function oneOf(choices: Choices<unknown>) {
    return fc.oneof(
        ...Object.entries(choices).map(([name, { weight, fields }]) => ({ weight, arbitrary: fc.record({ do: fc.constant(name), ...fields }, { noNullPrototype: true }) }))
    );
}

export const index = fc.nat(99);
export const delay = fc.constantFrom('hour', 'tomorrow');

/** A null position picks nothing. */
export const pick = <Item>(items: Item[], position: number | null): Item | undefined => (position === null ? undefined : items[position % items.length]);
