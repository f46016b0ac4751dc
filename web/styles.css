@font-face {
  font-family: 'Nunito-Regular';
  src: url('../src/assets/fonts/Nunito-Regular.ttf') format('truetype');
  font-display: swap;
}

@font-face {
  font-family: 'Nunito-Bold';
  src: url('../src/assets/fonts/Nunito-Bold.ttf') format('truetype');
  font-display: swap;
}

@font-face {
  font-family: 'Nunito-ExtraBold';
  src: url('../src/assets/fonts/Nunito-ExtraBold.ttf') format('truetype');
  font-display: swap;
}

@font-face {
  font-family: 'Nunito-Black';
  src: url('../src/assets/fonts/Nunito-Black.ttf') format('truetype');
  font-display: swap;
}

html,
body,
#root {
  height: 100%;
}

body {
  margin: 0;
  overflow: hidden;
  background: #000000;
  color: #ffffff;
  font-family: 'Nunito-Regular', sans-serif;
  /* Each weight is its own family, as on the phones. */
  font-synthesis: none;
  -webkit-font-smoothing: antialiased;
}

/* Disables pull-to-refresh, which would discard a half-typed mark. */
html,
body {
  overscroll-behavior: none;
}

/* Two quick taps on a keypad key are two digits, not a zoom. Pinch zoom still works. */
* {
  touch-action: manipulation;
}

#root {
  display: flex;
  flex-direction: column;
}

:focus-visible {
  outline: 2px solid #ffffff;
  outline-offset: -2px;
}

.visually-hidden {
  position: absolute;
  top: 0;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}

.notice {
  box-sizing: border-box;
  max-width: 560px;
  margin: auto;
  padding: 24px;
  overflow-y: auto;
  line-height: 1.5;
}

.notice h1 {
  margin: 0;
  color: #e53a42;
  font-family: 'Nunito-Black', sans-serif;
}

.notice h2 {
  margin: 24px 0 4px;
  font-family: 'Nunito-ExtraBold', sans-serif;
  font-size: 1.125rem;
}

.notice p {
  margin: 0;
  color: #9b9b9b;
}
