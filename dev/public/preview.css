html {
  --keyboard-height: 0px;
  position: relative;
  height: 100%;
  background: #8d867b;
}

/* Containment makes the body the viewport of fixed elements, so sheets stay inside the phone. */
body {
  contain: strict;
  height: calc(100% - var(--keyboard-height));
  margin: 0;
}

#root {
  display: flex;
  height: 100%;
}

/* The iOS splash screen, until the app renders. */
#root:empty {
  background: #f7f2e9 url(http://127.0.0.1:8090/splash/leaf-light.svg) center no-repeat;

  @media (prefers-color-scheme: dark) {
    background: #110f0d url(http://127.0.0.1:8090/splash/leaf-dark.svg) center no-repeat;
  }
}

/* As on a phone: no scroll bars, no focus ring on inputs, and a multiline input grows. */
body * {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

textarea {
  field-sizing: content;
}

/* As on a phone, a covered screen keeps its layout, which the shelf's list measures. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

html.keyboard {
  --keyboard-height: calc(300px - env(safe-area-inset-bottom));
}

html.keyboard::after {
  content: 'SYSTEM KEYBOARD';
  display: grid;
  place-items: center;
  position: absolute;
  inset: auto 0 0;
  height: 300px;
  background: #3a3631;
  color: #d8d0c2;
  font: 11px GeistMono-Medium;
  letter-spacing: 1.3px;
}

aside {
  display: none;
}

@media (min-width: 900px) {
  html {
    width: 390px;
    height: min(844px, 100vh - 48px);
    margin: max(24px, 50vh - 422px) 0 0 calc(50vw - 370px);
  }

  body {
    border-radius: 28px;
    box-shadow:
      0 0 0 9px #1d1b18,
      0 24px 60px #0006;
  }

  aside {
    position: absolute;
    top: 0;
    left: 440px;
    display: grid;
    gap: 7px;
    box-sizing: border-box;
    width: 310px;
    max-height: 100%;
    overflow-y: auto;
    padding: 20px;
    border-radius: 18px;
    background: #f7f2e9;
    color: #201b15;
    font: 13px/18px Geist-Regular;
  }

  aside h1 {
    margin: 0 0 4px;
    font: 20px/26px Literata-SemiBold;
  }

  aside label {
    display: flex;
    align-items: center;
    justify-content: space-between;
  }

  aside :is(button, select, pre) {
    padding: 5px 8px;
    border: 1px solid #ddd4c4;
    border-radius: 8px;
    background: #fffcf7;
    color: inherit;
    font: inherit;
  }

  aside select {
    width: 132px;
  }

  aside :is(p, pre) {
    margin: 0;
    color: #6a6053;
    white-space: pre-wrap;
  }
}
