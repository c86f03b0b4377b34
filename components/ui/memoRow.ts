import { replaceEqualDeep } from '@tanstack/react-query';
import { type FunctionComponent, memo, type NamedExoticComponent } from 'react';

/** Compares by value: after an insert or a delete, every row that moved is a new object. */
export function memoRow<Props extends object>(Row: FunctionComponent<Props>): NamedExoticComponent<Props> {
    return memo(Row, (before, after) => replaceEqualDeep(before, after) === before);
}
