import { useEffect, useState } from 'react';
import type { Letter } from '../../letter';

const POLL_MS = 2000;

export function Mailbox() {
  const [letters, setLetters] = useState<Letter[]>([]);

  useEffect(() => {
    const collect = async () =>
      setLetters((await (await fetch('/dev/mailbox')).json()) as Letter[]);
    const timer = setInterval(() => void collect(), POLL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <section>
      <h2>Mailbox</h2>
      {letters.length === 0 && (
        <small>Codes, invitations and exports arrive here.</small>
      )}
      {letters.map(({ id, to, subject, text, files }, index) => (
        <details key={id} open={index === 0}>
          <summary>
            {subject}
            <small>To {to}</small>
          </summary>
          <pre>{text}</pre>
          {files.map(({ name, url }) => (
            <a key={name} href={url} download={name}>
              {name}
            </a>
          ))}
        </details>
      ))}
    </section>
  );
}
