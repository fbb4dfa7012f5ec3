@font-face {
  font-family: 'Barlow-Regular';
  src: url('../../assets/fonts/Barlow-Regular.ttf');
}
@font-face {
  font-family: 'Barlow-Medium';
  src: url('../../assets/fonts/Barlow-Medium.ttf');
}
@font-face {
  font-family: 'Barlow-SemiBold';
  src: url('../../assets/fonts/Barlow-SemiBold.ttf');
}
@font-face {
  font-family: 'BarlowCondensed-Bold';
  src: url('../../assets/fonts/BarlowCondensed-Bold.ttf');
}

html {
  height: 100%;
  background: #000;
  color-scheme: dark;
}

body {
  height: 100%;
  margin: 0;
  background: #111214;
}

#app {
  display: flex;
  height: 100%;
  overflow: hidden;
}

#app * {
  scrollbar-width: none;
}

/*
 * A covered screen keeps its layout, as on a phone. Without it FlashList
 * measures every row at zero height and mounts the whole list.
 */
#app [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

#panel {
  display: none;
}

/* In a desktop window the body is a phone-sized frame, with the panel beside it. */
@media (min-width: 960px) {
  body {
    width: 390px;
    height: min(844px, 100% - 32px);
    margin: 0 auto;
    /* A transform also makes the body the containing block of the app's modals. */
    transform: translate(-170px, 16px);
    outline: 1px solid #363a42;
  }

  [aria-modal='true'] {
    overflow: hidden;
  }

  #panel {
    position: absolute;
    top: 0;
    left: 430px;
    display: grid;
    gap: 12px;
    width: 300px;
    color: #a3a9b5;
    font: 14px 'Barlow-Medium';
  }

  #panel h1 {
    margin: 0;
    color: #f5f6f8;
    font: 22px 'BarlowCondensed-Bold';
  }

  #panel label {
    display: grid;
    gap: 4px;
  }

  #panel :is(select, button, input) {
    min-width: 0;
    padding: 8px;
    border: 1px solid #363a42;
    border-radius: 8px;
    background: #1c1e22;
    color: #f5f6f8;
    font: inherit;
  }

  #panel ::file-selector-button {
    margin-right: 8px;
    padding: 0;
    border: 0;
    background: none;
    color: #6aa8ff;
    font: inherit;
  }
}
