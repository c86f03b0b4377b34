.app {
    display: flex;
    flex: 1;
    flex-direction: column;
    min-width: 0;
    min-height: 0;
    isolation: isolate;
    /* A phone's scroll bars take no room. */
    & * {
        scrollbar-width: none;
    }
}

/* The margins give back what the padding takes: a 48 px target in the space of one line. */
.picker {
    position: relative;
    box-sizing: border-box;
    width: 100%;
    min-width: 0;
    min-height: 48px;
    margin: -20px 0 -6px;
    padding: 20px 0 6px;
    border: 0;
    outline: 0;
    background: none;
    color: var(--text);
    font: 15px/22px var(--bold);
    cursor: pointer;
    &::-webkit-calendar-picker-indicator {
        display: none;
    }
}

.system {
    color: var(--text);
    font: 14px/20px var(--regular);
}

:where(.system, .system *) {
    box-sizing: border-box;
    margin: 0;
    padding: 0;
}

:where(.system) :where(b, h1, h2) {
    font-family: var(--bold);
    font-weight: normal;
}

:where(.system button) {
    border: 0;
    background: none;
    color: inherit;
    font: inherit;
    cursor: pointer;
    &:active {
        opacity: 0.7;
    }
    &:disabled {
        opacity: 0.4;
        cursor: default;
    }
    &:focus-visible {
        outline: 2px solid var(--brandInk);
        outline-offset: -2px;
    }
}

.alert-card {
    border: 1px solid var(--hairline);
    border-radius: 18px;
    background: var(--card);
}

.alert-button {
    display: grid;
    grid-template-columns: 34px minmax(0, 1fr);
    column-gap: 12px;
    width: 100%;
    padding: 12px 14px;
    border-radius: inherit;
    text-align: start;
    overflow-wrap: anywhere;
    & > :first-child {
        grid-row: span 2;
        margin-top: 3px;
    }
    & span {
        display: -webkit-box;
        overflow: hidden;
        color: var(--textSoft);
        white-space: pre-wrap;
        -webkit-box-orient: vertical;
        -webkit-line-clamp: 3;
    }
}

/* Above react-native-web's modals. */
.banner {
    position: fixed;
    z-index: 10000;
    inset: 0 8px auto;
    display: flex;
    justify-content: center;
    pointer-events: none;
    & > * {
        pointer-events: auto;
    }
    & .alert-card {
        display: flex;
        width: min(100%, 420px);
        margin-top: 8px;
        box-shadow: 0 8px 28px rgb(0 0 0 / 28%);
    }
}

@media (prefers-reduced-motion: no-preference) {
    .banner .alert-card {
        animation: drop 250ms ease-out;
    }
}

@keyframes drop {
    from {
        transform: translateY(-100%);
    }
}

.hide-banner {
    flex: 0 0 48px;
    border-radius: inherit;
    color: var(--textMuted);
    font-size: 24px;
    &::before {
        content: '\d7';
    }
}

.tray-handle {
    width: 64px;
    height: 24px;
    padding: 4px 14px 16px;
    &::before {
        content: '';
        display: block;
        height: 4px;
        border-radius: 2px;
        background: var(--outline);
    }
}

/* A phone keeps a covered screen or tab laid out. Taken out of the layout, its list would lose its place. */
.app div[style*='display: none'] {
    display: flex !important;
    visibility: hidden;
}
