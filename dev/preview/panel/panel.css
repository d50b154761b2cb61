@import '../../../desk/fonts.css';

* {
  box-sizing: border-box;
}
:root {
  color-scheme: dark;
  accent-color: #62c268;
}
body {
  margin: 0;
  background: #111;
  color: #fff;
  font:
    14px NotoSans-Regular,
    sans-serif;
}
#root {
  display: flex;
  justify-content: center;
  align-items: center;
  gap: 32px;
  height: 100dvh;
  padding: 0 24px;
}

main {
  flex: none;
  box-sizing: content-box;
  width: 390px;
  height: min(844px, 100dvh - 40px);
  overflow: hidden;
  border: 8px solid #333;
  border-radius: 32px;
  background: #000;
}
iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
}

aside {
  flex: 0 1 700px;
  max-height: 100%;
  padding: 16px 0;
  overflow: auto;
}
h1,
h2 {
  margin: 0;
  font:
    20px NotoSans-Bold,
    sans-serif;
}
h2 {
  font-size: 14px;
}
nav,
.presets {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
nav {
  gap: 4px 16px;
  margin: 4px 0 16px;
}
a {
  color: #62c268;
}
small {
  display: block;
  color: #adadad;
  font-size: 12px;
}
code {
  color: #fff;
  font: inherit;
  user-select: all;
}
pre {
  margin: 8px 0;
  font: inherit;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
summary {
  cursor: pointer;
}

.cards {
  columns: 300px;
  column-gap: 12px;
}
section {
  display: grid;
  gap: 8px;
  margin-bottom: 12px;
  padding: 12px 16px;
  border-radius: 10px;
  background: #1c1c1c;
  break-inside: avoid;
}
section:focus {
  outline: 2px solid #62c268;
  outline-offset: -2px;
}
.row {
  display: flex;
  justify-content: space-between;
  align-items: center;
  gap: 12px;
  min-height: 28px;
}

button,
select,
input {
  padding: 4px 12px;
  border: 1px solid #7a7a7a;
  border-radius: 10px;
  background: #222;
  color: inherit;
  font: inherit;
}
select,
input {
  width: 150px;
}
input[type='checkbox'] {
  width: 20px;
  height: 20px;
}
button {
  border-radius: 999px;
  cursor: pointer;
}
button[aria-pressed='true'] {
  border-color: #62c268;
  background: #62c268;
  color: #000;
}

.fold {
  display: none;
}

@media (max-width: 799px) {
  #root {
    padding: 0;
  }
  main {
    width: min(100%, 480px);
    height: 100%;
    border: 0;
    border-radius: 0;
  }
  aside {
    display: none;
    position: fixed;
    inset: 0;
    padding: 16px 24px;
    background: #111;
  }
  aside.unfolded {
    display: block;
  }
  .fold {
    display: block;
    position: fixed;
    z-index: 1;
    top: 40%;
    right: 0;
    padding: 8px 0;
    border-radius: 8px 0 0 8px;
    font-size: 10px;
    writing-mode: vertical-rl;
  }
}
