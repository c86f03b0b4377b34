/** Android parses every notification text as HTML. This is the HTML that shows the text as typed. */
export function toHtml(text: string): string {
    return text
        .replace(/&/g, '&amp;')
        .replace(/</g, '&lt;')
        .replace(/>/g, '&gt;')
        .replace(/^ | (?= )/gm, '&nbsp;')
        .replace(/\r\n?|\n/g, '<br>');
}
