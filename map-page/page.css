html,
body,
#map {
  height: 100%;
  margin: 0;
}

body {
  --paper: #ffffff;
  --ink: #000000;
  --muted: #555555;
  --veil: #ffffffcc;
  --shadow: 0 1px 3px #00000059;
}

/* Until it knows its theme and its place, the app's own ground shows through. */
body:not(.placed) {
  opacity: 0;
}

body.dark {
  --paper: #111111;
  --ink: #ffffff;
  --muted: #adadad;
  --veil: #111111cc;
}

#map {
  font-family: 'Noto Sans', 'Noto Sans Devanagari', system-ui, sans-serif;
  -webkit-tap-highlight-color: transparent;
  outline-offset: -2px;
}

#map .target {
  display: grid;
  place-items: center;
}

.target > * {
  transition: transform 120ms;
}

.target:active > * {
  transform: scale(0.9);
}

.target.selected > * {
  transform: scale(1.3);
}

.pin {
  width: 48px;
  height: 48px;
  transform-origin: 50% 96%;
  filter: drop-shadow(var(--shadow));
  fill: currentColor;
  stroke: var(--paper);
  stroke-width: 1.5;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.pin .glyph {
  fill: none;
  stroke-width: 2.2;
}

.dot {
  width: 14px;
  height: 14px;
  border: 3px solid #ffffff;
  border-radius: 50%;
  background: currentColor;
  box-shadow: var(--shadow);
}

.cluster {
  display: grid;
  width: 30px;
  height: 30px;
  padding: 4px;
  border-radius: 50%;
  box-shadow: var(--shadow);
}

.cluster.large {
  width: 38px;
  height: 38px;
}

.cluster .count {
  display: grid;
  place-items: center;
  border-radius: 50%;
  background: var(--paper);
  color: var(--ink);
  font-size: 12px;
  font-weight: 700;
}

.link {
  stroke: var(--ink);
  stroke-width: 2.5;
  stroke-dasharray: 0 7;
}

#map .leaflet-tooltip {
  padding: 0;
  border: 0;
  background: none;
  box-shadow: none;
}

.caption {
  display: block;
  padding: 1px 8px;
  box-shadow: var(--shadow);
  border-radius: 10px;
  background: var(--ink);
  color: var(--paper);
  font-weight: 600;
}

#map .leaflet-tooltip::before {
  display: none;
}

#map .leaflet-bottom {
  bottom: var(--covered);
}

#map .leaflet-control-attribution,
#map .leaflet-control-scale-line {
  background: var(--veil);
  color: var(--muted);
  font-size: 10px;
  text-shadow: none;
}

#map .leaflet-control-attribution {
  margin: 0 6px 5px;
  border-radius: 4px;
}

#map .leaflet-control-scale-line {
  border-width: 1px;
  border-color: var(--muted);
}
