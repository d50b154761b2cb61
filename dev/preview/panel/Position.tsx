import { setControls, useControls } from '../controls';

const PRESETS = [
  { label: 'At the address', position: 0, accuracyM: 8 },
  { label: '800 m away', position: 800, accuracyM: 8 },
  { label: '120 m accuracy', position: 0, accuracyM: 120 },
];

function moveTo(typed: string): void {
  const [lat = NaN, lon = NaN] = typed.split(',').map(parseFloat);
  const isPoint = Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
  setControls({ position: isPoint ? { lat, lon } : 0 });
}

export function Position() {
  const { position, accuracyM } = useControls();
  return (
    <section>
      <h2>Position</h2>
      <div className="presets">
        {PRESETS.map(({ label, ...preset }) => (
          <button
            key={label}
            aria-pressed={
              preset.position === position && preset.accuracyM === accuracyM
            }
            onClick={() => setControls(preset)}
          >
            {label}
          </button>
        ))}
      </div>
      <label className="row">
        Accuracy in metres
        <input
          type="number"
          min={1}
          value={accuracyM}
          onChange={({ target }) =>
            setControls({ accuracyM: Number(target.value) })
          }
        />
      </label>
      <label className="row">
        Somewhere else
        <input
          placeholder="lat, lon"
          defaultValue={
            typeof position === 'number'
              ? ''
              : `${position.lat}, ${position.lon}`
          }
          onChange={({ target }) => moveTo(target.value)}
        />
      </label>
    </section>
  );
}
