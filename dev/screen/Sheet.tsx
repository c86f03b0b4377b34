import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';

interface SheetProps {
    title: string;
    children: ReactNode;
    onClose: () => void;
}

export function Sheet({ title, children, onClose }: SheetProps): ReactElement {
    const dialog = useRef<HTMLDialogElement>(null);
    useEffect(() => dialog.current?.showModal(), []);

    return (
        <dialog
            ref={dialog}
            className="system sheet"
            aria-label={title}
            onClose={onClose}
        >
            <h2>{title}</h2>
            {children}
            <button
                className="action primary"
                onClick={() => dialog.current?.close()}
            >
                Back to Morrowpost
            </button>
        </dialog>
    );
}
