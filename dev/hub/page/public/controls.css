form {
  display: grid;
  gap: 8px;
}

label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  min-height: 44px;
  white-space: nowrap;
}

button,
select,
input:not([type='checkbox']) {
  min-height: 44px;
  padding: 0 12px;
  border: 1px solid var(--borderStrong);
  border-radius: 14px;
  background: var(--inputBackground);
  color: inherit;
  font: inherit;
}

.button-row {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
}

select {
  width: 168px;
}

input[type='checkbox'] {
  width: 20px;
  height: 20px;
  accent-color: var(--accent);
}

button {
  background: var(--surfaceRaised);
  font-weight: 600;
  cursor: pointer;

  &:active {
    opacity: 0.7;
  }

  &.primary {
    border-color: transparent;
    background: var(--accentFill);
    color: var(--textOnAccent);
  }
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

dialog {
  width: 360px;

  input {
    width: 100%;
    margin: 8px 0;
  }

  &::backdrop {
    backdrop-filter: blur(4px) brightness(60%);
  }
}
