import { scheduleMessage } from '@/services/composeService';
import { exportBackup } from '@/services/exportService';
import { messageForm } from '@/test/support/forms';
import { createHarness } from '@/test/support/harness';

jest.mock('@/constants/backup', () => ({ ...jest.requireActual('@/constants/backup'), MAX_BACKUP_BYTES: 5000 }));

test.each([
    ['a', false],
    ['語', true]
])('an export measures its bytes against the limit, and is handed over either way (2,000 × %s)', async (letter, tooLargeToImport) => {
    const { core } = await createHarness();
    await scheduleMessage(core, 'm', messageForm({ body: letter.repeat(2000) }));
    const share = jest.fn(async () => {});

    expect(await exportBackup(core, { share })).toEqual({ tooLargeToImport });
    expect(share).toHaveBeenCalledTimes(1);
});
