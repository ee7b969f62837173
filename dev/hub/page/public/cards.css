.cards {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(260px, 1fr));
  gap: 12px;
  list-style: none;

  > .card {
    display: flex;
    flex-direction: column;
  }
}

.card {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 22px;
  background: var(--surface);
  color: inherit;
  overflow-wrap: anywhere;
}

.card-footer {
  display: flex;
  align-items: center;
  justify-content: space-between;
  margin: auto -12px -12px 0;

  button {
    border: 0;
    background: none;
    color: var(--accent);
  }
}

.identifier {
  color: var(--textTertiary);
  font:
    12px/1.6 'JetBrains Mono',
    monospace;
}

.reading {
  margin-top: 8px;
  color: var(--textSecondary);
  line-height: 40px;

  b {
    color: var(--textPrimary);
    font-size: 27px;
  }

  #pushed-entities & b {
    color: var(--accent);
  }

  .non-numeric & span {
    display: none;
  }

  .non-numeric & b {
    color: var(--textSecondary);
    font-size: 17px;
  }
}

.caption {
  color: var(--textTertiary);
  font-size: 12px;
}

.bars {
  display: flex;
  align-items: end;
  gap: 2px;
  height: 40px;
  margin: 4px 0 12px;

  span {
    flex: 0 1 12px;
    min-height: 2px;
    border-radius: 2px;
    background: var(--sleep);
  }
}

.empty-state {
  padding: 24px 16px;
  border: 1px dashed var(--borderStrong);
  border-radius: 22px;
  color: var(--textSecondary);
  text-align: center;

  .cards:not(:empty) + & {
    display: none;
  }
}

@keyframes highlight-change {
  from {
    border-color: var(--accent);
  }
}

@media (prefers-reduced-motion: no-preference) {
  .cards > .card {
    animation: highlight-change 1s ease-out;
  }
}
