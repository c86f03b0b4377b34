import { runExpo } from '@/scripts/expo-cli';
import { PREVIEW_DIR } from '@/scripts/serve-site';

runExpo(['export', '--platform', 'web', '--output-dir', PREVIEW_DIR]);
