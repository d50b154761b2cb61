import { useEffect, useRef, useState } from 'react';
import { flushSync } from 'react-dom';
import { PHONE_NAME } from '../controls';
import { listen } from '../intercom';
import { uninstall } from '../stand-ins/phone-storage';
import { Choice, Toggle } from './inputs';
import { Logins } from './Logins';
import { Mailbox } from './Mailbox';
import { Position } from './Position';

const PLACES = [
  ["Executive's phone", '/phone/?name=executive'],
  ["Supervisor's phone", '/phone/?name=supervisor'],
  ['Desk', '/desk/'],
  ['Sample sheet', '/dev/sample-sheet.xlsx'],
] as const;

/** The phone at phone size, and beside it the panel that steers its stand-ins. */
export function Workbench() {
  const [unfolded, setUnfolded] = useState(false);
  const [installed, setInstalled] = useState(true);
  const settings = useRef<HTMLElement>(null);

  useEffect(
    () =>
      listen(call => {
        if (call.kind === 'open_settings') {
          flushSync(() => setUnfolded(true));
          settings.current?.focus();
        }
      }),
    [],
  );

  async function installAfresh() {
    flushSync(() => setInstalled(false));
    await uninstall();
    setInstalled(true);
  }

  return (
    <>
      <main>
        {installed && (
          <iframe title="Phone" src={`/phone/screen${location.search}`} />
        )}
      </main>
      <button
        className="fold"
        aria-expanded={unfolded}
        onClick={() => setUnfolded(!unfolded)}
      >
        Panel
      </button>
      <aside className={unfolded ? 'unfolded' : undefined}>
        <header>
          <h1>The {PHONE_NAME}'s phone</h1>
          <nav>
            {PLACES.map(([label, href]) => (
              <a key={href} href={href} target="_blank">
                {label}
              </a>
            ))}
          </nav>
        </header>
        <div className="cards">
          <Logins />
          <section>
            <h2>Network</h2>
            <Toggle name="airplaneMode" label="Airplane mode" />
            <Choice
              name="link"
              label="Link"
              options={{
                good: 'Good',
                poor: '50 kbit/s, dropping',
                portal: 'Hotel Wi-Fi login page',
              }}
            />
          </section>
          <Position />
          <section ref={settings} tabIndex={-1}>
            <h2>Settings</h2>
            <Choice
              name="location"
              label="Location permission"
              options={{
                granted: 'Allowed',
                approximate: 'Approximate only',
                blocked: 'Denied',
              }}
            />
            <Choice
              name="camera"
              label="Camera permission"
              options={{ granted: 'Allowed', blocked: 'Denied' }}
            />
            <Choice
              name="gps"
              label="GPS"
              options={{
                on: 'On',
                switched_off: 'Switched off',
                no_signal: 'No signal',
                mocked: 'Mock provider',
              }}
            />
          </section>
          <section>
            <h2>Device</h2>
            <Toggle name="webcam" label="Use the webcam" />
            <Toggle name="rooted" label="Rooted device" />
            <Toggle name="storageFull" label="Storage full" />
            <button onClick={() => void installAfresh()}>Fresh install</button>
          </section>
          <Mailbox />
        </div>
      </aside>
    </>
  );
}
