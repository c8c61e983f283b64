/* Android's system font, so that layouts do not depend on a Linux host's fonts. */
@import '@fontsource/roboto/400.css';
@import '@fontsource/roboto/500.css';
@import '@fontsource/roboto/700.css';

@font-face {
  font-family: 'AmiriQuran-Regular';
  src: url('../../assets/fonts/AmiriQuran-Regular.ttf');
}

@font-face {
  font-family: 'Amiri-Regular';
  src: url('../../assets/fonts/Amiri-Regular.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

#root {
  display: flex;
  overflow: hidden;
}

#root.workbench {
  align-items: center;
  justify-content: center;
  gap: 40px;
  background: #e9e3d8;
}

.workbench > * {
  height: min(844px, 100% - 48px);
}

.workbench iframe {
  width: 390px;
  border: 10px solid #1a1814;
  border-radius: 48px;
  box-shadow: 0 24px 60px rgb(40 30 10 / 25%);
}

.workbench aside {
  display: flex;
  width: 380px;
  overflow: hidden;
  border-radius: 24px;
  background: #faf7f2;
}

/*
 * On a phone a covered screen keeps its layout. React Navigation's web stack sets
 * display: none, which makes its lists and tab bar measure zero and render again.
 */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}
