import { createSqlRepository } from '@/lib/sqlite/repository';
import { aDelivered, aThread, EVERYTHING } from '@/test/support/records';
import { openSqlJs } from '@/test/support/sqlite';
import { excerptAround } from '@/utils/search-text';

async function finds(query: string, body: string) {
    const repository = await createSqlRepository(await openSqlJs());
    return repository.transaction(async (store) => {
        await store.putThreads([aThread('a')]);
        await store.putMessages([aDelivered('1', 2, { body })]);
        return (await store.searchDelivered(query, EVERYTHING)).length > 0;
    });
}

test.each([
    ['cafe', 'Café'],
    ['CAFÉ', 'cafe\u0301'],
    ['привет', 'Привет'],
    ['елка', 'Ёлка'],
    ['οδος', 'ΟΔΌΣ'],
    ['ΚΟΣ', 'κόσμος'],
    ['strasse', 'Straße'],
    ['straße', 'STRAẞE'],
    ['istanbul isik', 'İstanbul ışık'],
    ['lodz', 'Łódź'],
    ['smorrebrod', 'SMØRREBRØD'],
    ['duong viet', 'Đường Việt'],
    ['coeur', 'Cœur'],
    ['բարեւ', 'Բարև'],
    ['გამარჯობა', 'ᲒᲐᲛᲐᲠᲯᲝᲑᲐ'],
    ['שלום', 'שָׁלוֹם'],
    ['احمد', 'أَحْمَد'],
    ['जरूर', 'ज़रूर'],
    ['น้ำ', 'ดื่มน้ำเยอะๆ'],
    ['하', '한국어'],
    ['ガス', 'ｶﾞｽ'],
    ['水', '多喝水'],
    ['abc fi', 'ＡＢＣ ﬁ'],
    ['❤', '❤️'],
    ["don't", 'Don’t'],
    ['one two', 'one\n\n two'],
    ['100%', 'Give 100% today'],
    ['a_b', 'a_b'],
    ['\\', 'back\\slash']
])('%j finds %j, and marks it', async (query, body) => {
    expect(await finds(query, body)).toBe(true);
    expect(excerptAround(body, query).match).not.toBe('');
});

test.each([
    ['%', 'anything'],
    ['_', 'anything'],
    ['a%c', 'abc'],
    ['a_c', 'abc'],
    ['a.c', 'abc'],
    ['कम', 'काम'],
    ['दिन', 'दीन'],
    ['ดี', 'ดู']
])('%j does not find %j', async (query, body) => {
    expect(await finds(query, body)).toBe(false);
});

test.each([
    ['marks the whole word, as it was typed', 'Meet at the Café, then walk', 'caf', 'Meet at the [Café,] then walk'],
    ['marks every word of a phrase, on one line', 'Drink\n\nmore  water now', 're wat', 'Drink [more water] now'],
    ['marks the first match only', 'tea or tea', 'tea', '[tea] or tea'],
    ['keeps four words before the match', 'a b c d match', 'match', 'a b c d [match]'],
    ['cuts what comes before those', 'a b c d e match f', 'match', '…b c d e [match] f'],
    ['has the whole text when nothing matches', ' one\ntwo ', 'three', '[]one two'],
    ['does not spill over for a space after the query', 'one two three', 'two ', 'one [two] three'],
    ['does not spill over for a space before the query', 'one two three', ' two', 'one [two] three'],
    ['is not thrown by letters that fold to several', 'ßßßß ﬃﬃ a tea b c', 'tea', 'ßßßß ﬃﬃ a [tea] b c'],
    ['is not thrown by signs that fold to a space', 'I don´t ¯\\_(ツ)_/¯ want tea or cake', 'want', 'I don´t ¯\\_(ツ)_/¯ [want] tea or cake'],
    ['is not thrown by a word that folds to nothing', 'one \ufe0f two three', 'one two', '[one \ufe0f two] three'],
    ['reaches a match deep in text that has no spaces', `${'天'.repeat(200)}喝水${'地'.repeat(30)}`, '喝水', `…${'天'.repeat(8)}[喝水]${'地'.repeat(30)}`],
    ['cuts such text between characters', `${'👩🏽‍🚀'.repeat(20)}ดื่มน้ำเยอะ`, 'น้ำ', `…${'👩🏽‍🚀'.repeat(6)}ดื่ม[น้ำ]เยอะ`]
])('an excerpt %s', (_, text, query, expected) => {
    const { before, match, after } = excerptAround(text, query);
    expect(`${before}[${match}]${after}`).toBe(expected);
});
