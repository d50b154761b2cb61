@import './fonts.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  background: #000;
  overflow: hidden;
}
#root {
  display: flex;
}

* {
  scrollbar-color: #7a7a7a transparent;
  scrollbar-width: thin;
}

/* This green stands out on the surfaces of both themes. */
:where(:focus-visible) {
  outline: 2px solid #359a40;
  outline-offset: 2px;
}

.fill {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  margin: 0;
  padding: 0;
  border: 0;
}

/* The browser's date input lies unseen over the field that the app draws. */
.date-picker {
  position: relative;
  border-radius: 10px;
}
.date-picker:focus-within {
  outline: 2px solid #359a40;
}
.date-picker input {
  opacity: 0;
  cursor: pointer;
}

/* A covered screen keeps its layout. Without one, FlashList finds that every row fits, and draws them all. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
