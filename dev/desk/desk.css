.desk {
    display: flex;
    flex: 1;
    align-items: center;
    justify-content: center;
    gap: 48px;
    min-height: 0;
    padding: 16px;
    background: radial-gradient(circle at 30% 40%, var(--brandTint), var(--page) 60%);
    & iframe {
        box-sizing: content-box;
        flex: none;
        width: 390px;
        height: min(844px, 100vh - 52px);
        border: 10px solid #24262b;
        border-radius: 36px;
        background: var(--page);
        box-shadow:
            0 0 0 1px #4a4e57,
            0 24px 60px rgb(0 0 0 / 25%);
    }
}

.panel {
    display: grid;
    grid-template: auto 536px / 300px 268px;
    gap: 16px 12px;
    max-height: 100%;
    overflow-y: auto;
    & > header {
        grid-column: span 2;
    }
    & > header p {
        color: var(--textSoft);
    }
    & h1 {
        font-size: 26px;
        line-height: 36px;
        letter-spacing: -0.3px;
    }
    /* Sized for a mouse. */
    & :is(.action, .switch, .alert-actions button) {
        min-height: 36px;
    }
    & .alert-card {
        background: var(--field);
    }
    & .clock b {
        font-size: 28px;
        line-height: 34px;
    }
    & [role='alert'] {
        color: var(--danger);
    }
}

.panel-column {
    display: flex;
    flex-direction: column;
    gap: 12px;
    & > :last-child {
        flex: 1;
    }
    & > :has(.tray) {
        min-height: 0;
    }
}

.panel-card {
    display: flex;
    flex-direction: column;
    gap: 8px;
    padding: 12px 16px 14px;
    border: 1px solid var(--hairline);
    border-radius: 18px;
    background: var(--card);
    & header {
        display: flex;
        justify-content: space-between;
    }
    & h2 {
        color: var(--textMuted);
        font-size: 12px;
        letter-spacing: 0.8px;
        text-transform: uppercase;
    }
    & header button {
        margin: -4px;
        padding: 4px;
        color: var(--brandInk);
        font-size: 13px;
    }
    & footer {
        margin-top: auto;
        color: var(--textMuted);
        font-size: 13px;
    }
    & .empty-tray {
        margin-top: auto;
    }
}

.jumps {
    display: grid;
    grid-template-columns: repeat(3, 1fr);
    gap: 8px;
}
