.panel {
  padding: 0 0 12px;
  overflow-y: auto;
  background: var(--page);
  color: var(--ink);

  &:modal {
    width: 100%;
    max-width: none;
    height: 100%;
    max-height: none;
  }

  header {
    position: sticky;
    top: 0;
    display: flex;
    align-items: center;
    justify-content: space-between;
    height: 52px;
    padding: 0 16px;
    background: var(--brand);
    color: #fff;

    button {
      height: 100%;
      color: #ffc53d;
      font-weight: 500;
    }
  }

  h1 {
    font-size: 18px;
    font-weight: 500;
  }

  h2 {
    font-size: 16px;
    font-weight: 500;
    white-space: nowrap;
  }

  section {
    display: grid;
    grid-template-columns: 100%;
    gap: 6px;
    margin: 12px 12px 0;
    padding: 12px 14px;
    border-radius: 14px;
    background: #fff;
    box-shadow: 0 1px 3px rgb(18 34 42 / 12%);
  }

  select {
    min-width: 0;
    padding: 6px;
    border: 1px solid var(--line);
    border-radius: 8px;
    background: none;
    font: inherit;
  }

  [role='alert'] {
    color: #b42318;
  }

  [role='switch'] {
    width: 44px;
    height: 26px;
    border-radius: 13px;
    appearance: none;
    background: radial-gradient(circle, #fff 9px, transparent 10px) left / 26px no-repeat #8496a0;
    cursor: pointer;
    transition: background 0.15s;

    &:checked {
      background-color: var(--action);
      background-position: right;
    }
  }

  .row {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 12px;
    min-height: 32px;
  }

  .link {
    align-self: stretch;
    color: var(--action);
    font-weight: 500;
  }
}

:is(.panel, .banner) small {
  color: var(--muted);
  font-size: 13px;
}

.choices {
  display: flex;
  border-radius: 16px;
  background: var(--page);

  button {
    padding: 7px 11px;
    border-radius: inherit;
    font-size: 13px;
  }

  [aria-pressed='true'] {
    background: var(--action);
    color: #fff;
  }
}

.logins {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 6px;
}

.feed {
  display: grid;
  align-content: start;
  gap: 6px;
  max-height: 190px;
  padding: 0;
  overflow-y: auto;
  list-style: none;
  scrollbar-width: thin;
}

.two-lines {
  display: grid;
  width: 100%;
  padding: 7px 10px;
  border-radius: 10px;
  background: var(--page);
  overflow-wrap: anywhere;
  text-align: left;

  strong {
    font-weight: 500;
  }

  &:is(button):hover {
    background: var(--tint);
  }
}
