html {
  display: grid;
  height: 100%;
  overflow: hidden;
  color-scheme: light dark;
  background: light-dark(#ddd8cf, #080b0a);
}

/* The transform makes the body the containing block of modals, which have fixed positions. */
body {
  margin: 0;
  overflow: clip;
  transform: translateZ(0);
  -webkit-font-smoothing: antialiased;
}

#root {
  position: absolute;
  inset: 0;
  display: flex;
}

* {
  scrollbar-width: none;
}

/* Text fields draw their own focus border. */
input,
textarea {
  outline: none;
}

.sheet-scrim {
  position: absolute;
  inset: 0;
  transition: opacity 200ms;

  @starting-style {
    opacity: 0;
  }
}

.sheet {
  position: absolute;
  inset: auto 0 0;
  transition: translate 280ms cubic-bezier(0.2, 0.9, 0.3, 1);

  @starting-style {
    translate: 0 64px;
  }
}

@media (min-width: 600px) {
  body {
    width: 390px;
    height: min(844px, 100vh - 48px);
    margin: auto;
    border-radius: 44px;
    box-shadow:
      0 0 0 8px light-dark(#1f2a2a, #2e3a38),
      0 24px 64px rgb(0 0 0 / 30%);
  }

  body::after {
    content: '';
    position: fixed;
    top: 10px;
    left: calc(50% - 54px);
    z-index: 10000;
    width: 108px;
    height: 30px;
    border-radius: 15px;
    background: #000;
  }
}
