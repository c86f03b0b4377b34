/** Whether the locale writes 22/11 for the 22nd of November. */
export function putsDayBeforeMonth(locale: string): boolean {
    const written = (options: Intl.DateTimeFormatOptions): string => new Intl.DateTimeFormat(locale, options).format(new Date(2000, 10, 22, 12));
    const date = written({ day: 'numeric', month: 'numeric' });
    // Two characters of each, in whatever digits the locale uses.
    return date.indexOf(written({ day: 'numeric' }).slice(0, 2)) < date.indexOf(written({ month: 'numeric' }).slice(0, 2));
}
