@font-face {
  font-family: Sora;
  src: url('fonts/400Regular/Sora_400Regular.ttf');
}

@font-face {
  font-family: Sora;
  font-weight: 600;
  src: url('fonts/600SemiBold/Sora_600SemiBold.ttf');
}

@font-face {
  font-family: 'JetBrains Mono';
  src: url('fonts/400Regular/JetBrainsMono_400Regular.ttf');
}

* {
  box-sizing: border-box;
}

html {
  min-height: 100%;
  background:
    radial-gradient(50rem 24rem at 0 0, rgb(from var(--heart) r g b / 13%), transparent),
    radial-gradient(50rem 24rem at 100% 0, rgb(from var(--nutrition) r g b / 11%), transparent),
    var(--background);
  color: var(--textPrimary);
  font:
    14px/1.5 Sora,
    sans-serif;
  font-variant-numeric: tabular-nums;
}

body {
  display: grid;
  gap: 32px;
  max-width: 1360px;
  margin: 0 auto;
  padding: 32px 24px 64px;
}

h1,
h2,
h3,
p,
ul {
  margin: 0;
  padding: 0;
}

h1 {
  font-size: 28px;
  letter-spacing: -0.02em;
}

h2 {
  margin-bottom: 12px;
  color: var(--textSecondary);
  font-size: 11px;
  letter-spacing: 0.1em;
  text-transform: uppercase;
}

h3 {
  font-size: 15px;
}

header {
  display: flex;
  grid-column: 1 / -1;
  align-items: center;
  justify-content: space-between;
  gap: 16px;

  p {
    color: var(--textSecondary);
  }
}

main,
aside {
  display: grid;
  align-content: start;
  gap: 32px;
}

#connection {
  padding: 6px 14px;
  border: 1px solid;
  border-radius: 16px;
  background: var(--surface);
  color: var(--warning);
  font-size: 12px;
  font-weight: 600;
  white-space: nowrap;

  &.live {
    color: var(--success);
  }
}

@media (width >= 860px) {
  body {
    grid-template-columns: 1fr 320px;
  }
}

@media (width >= 860px) and (height >= 820px) {
  aside {
    position: sticky;
    top: 24px;
    align-self: start;
  }
}
