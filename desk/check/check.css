@import '../fonts.css';

/* main.ts sets the colours from the app's theme. */
html {
  color-scheme: dark light;
}
body {
  margin: 0;
  background: var(--page);
  color: var(--text);
  font:
    16px/1.5 NotoSans-Regular,
    sans-serif;
  overflow-wrap: anywhere;
}
main {
  display: grid;
  gap: 20px;
  max-width: 560px;
  margin: 0 auto;
  padding: 32px 16px;
}
header {
  text-align: center;
}
header img {
  border-radius: 18px;
  background: #000;
}
h1,
h2,
.pill {
  margin: 0;
  font-family: NotoSans-Bold, sans-serif;
  font-weight: normal;
}
h1 {
  font-size: 1.5rem;
}
h2 {
  color: var(--tone);
  font-size: 1.25rem;
}
p {
  margin: 8px 0 0;
}
header p,
footer,
dt {
  color: var(--muted);
  font-size: 0.875rem;
}
a {
  color: var(--green);
}

.drop {
  position: relative;
  display: grid;
  justify-items: center;
  gap: 16px;
  padding: 24px 16px;
  border: 2px dashed var(--outline);
  border-radius: 14px;
  background: var(--quietCard);
}
.dragging .drop,
.drop:has(:focus-visible) {
  border: 2px solid var(--green);
}
.drop input {
  position: absolute;
  inset: 0;
  width: 100%;
  opacity: 0;
  cursor: pointer;
}
.pill {
  display: block;
  padding: 12px 32px;
  border-radius: 999px;
  background: var(--primary);
  color: var(--onPrimary);
  text-align: center;
  text-decoration: none;
}
.drop:active .pill,
.pill:active {
  opacity: 0.65;
}

.verdict {
  padding: 16px 20px;
  border: 1px solid var(--cardEdge);
  border-left: 5px solid var(--tone);
  border-radius: 10px;
  background: var(--card);
}
dl {
  display: grid;
  grid-template-columns: 2fr 3fr;
  align-items: baseline;
  gap: 8px 16px;
  margin: 16px 0;
}
dd {
  margin: 0;
}
