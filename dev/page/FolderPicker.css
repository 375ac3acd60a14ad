.picker {
  --tint: light-dark(#0b57d0, #a8c7fa);
  --faint: light-dark(#5a5e66, #b4b8c0);
  --rule: light-dark(#dde1ea, #33363c);
  background: light-dark(#f8f9ff, #111318);
  color: light-dark(#191c20, #e2e2e9);
  h2 {
    margin: 0;
    padding: 20px 20px 4px;
    font-size: 22px;
    font-weight: 400;
    overflow-wrap: anywhere;
  }
  button {
    border: 0;
    background: none;
    color: inherit;
    font: inherit;
    cursor: pointer;
  }
  button:hover {
    background: var(--rule);
  }
  nav {
    padding: 4px 14px 10px;
    border-bottom: 1px solid var(--rule);
    color: var(--faint);
  }
  nav button {
    padding: 6px;
    border-radius: 8px;
  }
  nav button + button::before {
    content: '›' / '';
    margin-right: 10px;
    color: var(--faint);
  }
  nav [aria-current='location'] {
    color: var(--tint);
  }
  ul {
    flex: 1;
    margin: 0;
    padding: 8px 0;
    overflow-y: auto;
    list-style: none;
  }
  li button,
  .file {
    display: flex;
    align-items: center;
    gap: 16px;
    box-sizing: border-box;
    width: 100%;
    min-height: 52px;
    padding: 0 20px;
    text-align: left;
  }
  li span {
    flex: 1;
    overflow: hidden;
    font-size: 15px;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
  li button .glyph {
    color: var(--tint);
  }
  .file,
  .remark {
    color: var(--faint);
  }
  .remark {
    margin: 0;
    padding: 16px;
    text-align: center;
  }
  footer {
    display: flex;
    gap: 8px;
    padding: 12px 16px;
    border-top: 1px solid var(--rule);
  }
  footer button {
    min-height: 48px;
    padding: 0 24px;
    border-radius: 24px;
    color: var(--tint);
  }
  footer button.confirm {
    flex: 1;
    background: var(--tint);
    color: light-dark(#fff, #062e6f);
  }
  footer button:disabled {
    opacity: 0.4;
    cursor: default;
  }
}
