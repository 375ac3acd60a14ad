.panel {
  --card: light-dark(#fff, #1d1d20);
  --well: light-dark(#f0eee9, #2c2c31);
  --edge: light-dark(#d8d4cb, #45454c);
  --faint: light-dark(#5f5b53, #a9a9b2);
  --tint: light-dark(#24605a, #7fcfc3);
  flex: 0 1 680px;
  min-width: 0;
  height: 100%;
  max-height: 834px;
  overflow-y: auto;
  color: light-dark(#23211d, #ededf0);
  font: 13px/1.4 var(--system-font);
  header {
    padding: 8px 4px 14px;
  }
  h1,
  h2,
  h3,
  p,
  dl,
  dd {
    margin: 0;
    font-weight: 400;
    overflow-wrap: anywhere;
  }
  h1,
  h2 {
    font-family: Inter_600SemiBold, var(--system-font);
  }
  h1 {
    font-size: 22px;
  }
  h2 {
    margin-bottom: 6px;
    font-size: 14px;
  }
  h3 {
    margin-top: 14px;
    font-size: inherit;
  }
  h3,
  header p,
  dt {
    color: var(--faint);
  }
  .groups {
    columns: 280px;
    column-gap: 12px;
  }
  section {
    margin-bottom: 12px;
    padding: 14px 16px 16px;
    border-radius: 14px;
    background: var(--card);
    break-inside: avoid;
  }
  .buttons,
  form {
    display: flex;
    flex-wrap: wrap;
    gap: 6px;
    margin-top: 8px;
  }
  button,
  a,
  input {
    padding: 7px 10px;
    border: 0;
    border-radius: 8px;
    background: var(--well);
    color: inherit;
    font: inherit;
    text-align: left;
    text-decoration: none;
  }
  a {
    padding: 4px 8px;
    color: var(--tint);
    font-size: 12px;
  }
  input {
    flex: 1;
    width: 80px;
    background: none;
    box-shadow: inset 0 0 0 1px var(--edge);
  }
  button {
    cursor: pointer;
  }
  button:hover,
  a:hover {
    background: var(--edge);
  }
  button:disabled {
    opacity: 0.5;
    pointer-events: none;
  }
  button[role='switch'] {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 8px;
    width: 100%;
    padding: 8px 0;
    background: none;
  }
  [role='switch']::after {
    content: '';
    flex: none;
    width: 36px;
    height: 20px;
    border-radius: 10px;
    background: radial-gradient(circle, var(--card) 7px, transparent 8px) 0 / 20px 20px no-repeat
      var(--edge);
    transition: background 120ms;
  }
  [aria-checked='true']::after {
    background-color: var(--tint);
    background-position: 100%;
  }
  dl div {
    display: grid;
    grid-template-columns: 76px 1fr;
    padding-top: 5px;
  }
  dd {
    grid-column: 2;
  }
}
