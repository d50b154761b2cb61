import { LOGINS, TEST_PASSWORD } from '../../logins';
import { send } from '../intercom';

export function Logins() {
  return (
    <section>
      <h2>Test logins</h2>
      {Object.values(LOGINS).map(({ email, name, about }) => (
        <div className="row" key={email}>
          <span>
            <code>{email}</code>
            <small>
              {name}, {about}
            </small>
          </span>
          <button
            aria-label={`Use ${name}`}
            onClick={() => send({ kind: 'sign_in', email })}
          >
            Use
          </button>
        </div>
      ))}
      <small>
        The password is <code>{TEST_PASSWORD}</code>
      </small>
    </section>
  );
}
