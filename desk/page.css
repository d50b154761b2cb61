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
  outline: 2px solid #62c268;
}
.date-picker input {
  opacity: 0;
  cursor: pointer;
}
