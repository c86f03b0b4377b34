.tray {
    display: grid;
    align-content: start;
    gap: 8px;
    min-height: 0;
    overflow-y: auto;
    list-style: none;
}

.empty-tray {
    padding: 20px;
    color: var(--textSoft);
    text-align: center;
}

.alert-actions {
    display: flex;
    border-top: 1px solid var(--hairline);
    & button {
        flex: 1;
        min-height: 48px;
        border-radius: 18px;
        color: var(--brandInk);
        font-family: var(--bold);
    }
}

.action {
    min-height: 48px;
    padding: 0 12px;
    border-radius: 12px;
    background: var(--tile);
    &.primary {
        background: var(--brand);
        color: var(--onBrand);
        font-family: var(--bold);
    }
}

.switch {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 12px;
    width: 100%;
    min-height: 48px;
    text-align: start;
    &::after {
        content: '';
        flex: 0 0 38px;
        height: 22px;
        border-radius: 11px;
        background: radial-gradient(circle, var(--card) 7.5px, transparent 8.5px) left / 22px no-repeat var(--outline);
        transition: background-position 120ms;
    }
    &[aria-checked='true']::after {
        background-color: var(--brandInk);
        background-position: right;
    }
}

.clock > * {
    display: block;
}

.sheet {
    display: flex;
    flex-direction: column;
    gap: 12px;
    width: 100%;
    max-width: 480px;
    max-height: 85%;
    margin: auto auto 0;
    padding: 20px;
    border: 0;
    border-radius: 24px 24px 0 0;
    background: var(--card);
    font-size: 15px;
    & h2 {
        font-size: 18px;
        line-height: 27px;
    }
    &::backdrop {
        background: var(--backdrop);
    }
}

.lock-screen {
    display: grid;
    flex: 1;
    grid-template: auto minmax(0, 1fr) auto / minmax(0, 420px);
    justify-content: center;
    gap: 24px;
    min-height: 0;
    padding: 64px 12px 32px;
    background: linear-gradient(var(--brandTint), var(--page));
    & h1 {
        font: 16px/24px var(--regular);
        text-align: center;
    }
    & h1 b {
        font-size: 60px;
        line-height: 72px;
    }
}

.app-icon {
    display: grid;
    justify-items: center;
    justify-self: center;
    gap: 6px;
    padding: 8px;
    border-radius: 14px;
}
