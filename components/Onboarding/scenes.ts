import type { Shape } from '@/components/Onboarding/Illustration';
import type { ColorName } from '@/constants/palette';

const BACKDROP: Shape[] = [
    { box: [30, 4, 212, 212], fill: 'brandTint' },
    { box: [12, 44, 12, 12], fill: 'sun' },
    { box: [250, 158, 9, 9], fill: 'brand' },
    { box: [236, 22, 6, 6], fill: 'brand' }
];

/** Lines of handwriting, as bars of the given lengths. */
const writing = (left: number, top: number, lengths: number[], fill: ColorName = 'pencil'): Shape[] =>
    lengths.map((length, line) => ({ box: [left, top + line * 14, length, 6], fill }));

export const LETTER: Shape[] = [
    ...BACKDROP,
    { box: [58, 92, 156, 100], fill: 'leaf', radius: 14 },
    { box: [78, 30, 116, 130], fill: 'paper', radius: 12, degrees: -5, holds: [...writing(16, 18, [44], 'brand'), ...writing(16, 38, [84, 72, 80, 50])] },
    {
        box: [58, 112, 156, 82],
        fill: 'brand',
        radius: 14,
        holds: [
            { box: [-10, 17, 96, 3], fill: 'leaf', degrees: 26 },
            { box: [70, 17, 96, 3], fill: 'leaf', degrees: -26 },
            { box: [60, 22, 36, 36], fill: 'sun', icon: ['heart', 'onBrand'] }
        ]
    },
    { box: [184, 34, 52, 52], fill: 'brand', radius: 16, degrees: 8, icon: ['feather', 'onBrand'] }
];

const hourMarks = Array.from({ length: 12 }, (_, hour): Shape => ({
    box: [57 + 48 * Math.sin((hour * Math.PI) / 6), 57 - 48 * Math.cos((hour * Math.PI) / 6), 6, 6],
    fill: hour % 3 === 0 ? 'brand' : 'pencil'
}));

export const CLOCK: Shape[] = [
    ...BACKDROP,
    { box: [168, 16, 62, 62], fill: 'sun' },
    { box: [66, 22, 140, 140], fill: 'brand' },
    {
        box: [76, 32, 120, 120],
        fill: 'paper',
        holds: [...hourMarks, { box: [57, 22, 6, 41], fill: 'text' }, { box: [30, 57, 33, 6], fill: 'text' }, { box: [53, 53, 14, 14], fill: 'brand' }]
    },
    {
        box: [40, 140, 192, 60],
        fill: 'paper',
        radius: 16,
        holds: [{ box: [11, 11, 38, 38], fill: 'brand', radius: 12, icon: ['bell', 'onBrand'] }, ...writing(60, 19, [56], 'text'), ...writing(60, 35, [112])]
    }
];

const calendarDays = Array.from({ length: 21 }, (_, day): Shape => {
    const box: Shape['box'] = [12 + (day % 7) * 24, 50 + Math.floor(day / 7) * 27, 20, 20];
    return [0, 2, 4].includes(day % 7) ? { box, fill: 'brand', icon: ['check', 'onBrand'] } : { box, fill: 'pencil' };
});

export const CALENDAR: Shape[] = [
    ...BACKDROP,
    { box: [42, 40, 188, 140], fill: 'paper', radius: 18, holds: [{ box: [0, 0, 188, 36], fill: 'brand', radius: 0 }, ...calendarDays] },
    { box: [80, 28, 10, 28], fill: 'leaf' },
    { box: [182, 28, 10, 28], fill: 'leaf' },
    { box: [190, 146, 56, 56], fill: 'sun', icon: ['repeat', 'onBrand'] }
];

export const CHAT: Shape[] = [
    ...BACKDROP,
    { box: [28, 46, 38, 38], fill: 'sun', icon: ['smile', 'onBrand'] },
    { box: [74, 26, 150, 58], fill: 'paper', radius: 16, holds: writing(16, 19, [116, 78]) },
    { box: [74, 92, 118, 44], fill: 'paper', radius: 16, holds: writing(16, 19, [84]) },
    { box: [74, 144, 164, 56], fill: 'brand', radius: 16, holds: [...writing(16, 18, [90, 58], 'leaf'), { box: [118, 11, 34, 34], fill: 'paper', icon: ['clock', 'brandInk'] }] }
];
