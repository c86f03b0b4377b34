import { useCallback, useRef, useState } from 'react';

export interface Write {
    /** Resolves to whether the task ran to its end. */
    write(task: () => unknown): Promise<boolean>;
    /** The same, except that a call made while another runs is a double tap, and is dropped. */
    writeOnce(task: () => unknown): Promise<boolean>;
    /** To be shown inline, beside what the user was doing. */
    error: string | null;
}

export function useWrite(): Write {
    const [failed, setFailed] = useState(false);
    const running = useRef(0);

    const write = useCallback<Write['write']>(async (task) => {
        running.current++;
        setFailed(false);
        try {
            await task();
            return true;
        } catch {
            setFailed(true);
            return false;
        } finally {
            running.current--;
        }
    }, []);

    return {
        write,
        writeOnce: async (task) => running.current === 0 && write(task),
        error: failed ? "Couldn't save that, so nothing has changed. Check that your phone has free space, then try again." : null
    };
}
