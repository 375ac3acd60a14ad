:root {
  --system-font: Inter_400Regular, system-ui, sans-serif;
  color-scheme: light dark;
}
html,
body,
#root,
.desk,
.handset {
  height: 100%;
  margin: 0;
}
body {
  overflow: hidden;
}
.handset,
.display,
.app,
.cover {
  display: flex;
  flex-direction: column;
}
.display,
.app {
  flex: 1;
  min-height: 0;
}
/* Also keeps the app's fixed and stacked layers inside the phone. */
.display,
.app {
  contain: strict;
}
.cover {
  position: absolute;
  inset: 0;
  direction: ltr;
  font: 14px/1.4 var(--system-font);
}
.glyph {
  flex: none;
  width: 22px;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.8;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.home {
  align-items: center;
  justify-content: center;
  background: linear-gradient(160deg, #2f4550, #14191f);
  color: #fff;
  button {
    min-height: 48px;
    padding: 0 24px;
    border: 0;
    border-radius: 24px;
    background: #fff;
    color: #14191f;
    font: inherit;
    cursor: pointer;
  }
}
.framed {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: clamp(12px, 4vw, 56px);
  box-sizing: border-box;
  padding: 12px;
  direction: ltr;
  background: light-dark(#e9e7e2, #0f0f10);
  .handset {
    flex: none;
    box-sizing: border-box;
    width: 380px;
    max-height: 834px;
    padding: 10px 10px 0;
    border-radius: 38px;
    background: #1b1b1d;
    box-shadow:
      0 0 0 1.5px #4a4a4f,
      0 24px 60px -16px rgb(0 0 0 / 45%);
  }
  .display {
    border-radius: 28px 28px 12px 12px;
    padding-top: 8px;
  }
}
.keys {
  display: flex;
  justify-content: space-evenly;
  button {
    display: grid;
    place-items: center;
    width: 72px;
    height: 44px;
    border: 0;
    background: none;
    color: #b9b9c0;
    cursor: pointer;
  }
  button:hover {
    color: #fff;
  }
}
