import type { ReactElement, ReactNode } from 'react';

interface PanelCardProps {
    title: string;
    /** A small button beside the title. */
    shortcut?: ReactNode;
    children: ReactNode;
}

export function PanelCard({ title, shortcut, children }: PanelCardProps): ReactElement {
    return (
        <section className="panel-card">
            <header>
                <h2>{title}</h2>
                {shortcut}
            </header>
            {children}
        </section>
    );
}
