// What a start at phone width does without. It is one chunk, because code shared by two would be loaded with the page.
export { startDesk } from '@/dev/desk/start';
export { SystemScreens } from '@/dev/screen/SystemScreens';
