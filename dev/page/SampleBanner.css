.sample-banner {
  display: flex;
  align-items: center;
  gap: 12px;
  width: 320px;
  max-width: 100%;
  height: 50px;
  overflow: hidden;
  border-radius: 8px;
  background: #24403b;
  color: #cfe3dd;
  font: 12px/16px var(--system-font);
  svg {
    flex: none;
    width: 50px;
  }
  p {
    flex: 1;
    margin: 0;
  }
  strong {
    display: block;
    color: #fff;
    font:
      14px/18px Inter_600SemiBold,
      var(--system-font);
  }
  span {
    margin-inline-end: 12px;
    padding: 0 5px;
    border: 1px solid;
    border-radius: 4px;
  }
}
