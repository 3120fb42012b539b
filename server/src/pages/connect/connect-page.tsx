import { type McpScope, mcpScopes, mcpScopeWording } from '@studio/core';
import type { JSX } from 'preact';

import type { AccessRequest } from '../../features/assistants/oauth';
import { type Entries, Line } from '../form/inputs';
import { isTicked } from '../form/posted';
import { type RenderedPage, renderPage } from '../frame/document';

/** She gives her email, and then proves it with a code or her password as she says yes. */
export type Step = 'email' | 'code' | 'password';

interface Props {
  asking: AccessRequest;
  step: Step;
  entries: Entries;
}

function Choice(props: { value: string; look: string; label: string }): JSX.Element {
  const { value, look, label } = props;
  return (
    <button class={`button ${look}`} name="action" value={value} formNoValidate={look === 'plain'}>
      {label}
    </button>
  );
}

function EmailStep({ entries }: Props): JSX.Element {
  const input = { type: 'email', autocomplete: 'username' } as const;
  return (
    <>
      <section class="card">
        <Line
          entries={entries}
          name="email"
          label="The email you sign in with"
          required
          input={input}
        />
      </section>
      <Choice value="code" look="main" label="Email me a code" />
      <Choice value="password" look="plain" label="Use my password" />
    </>
  );
}

function ScopeChoice({ scope, entries }: { scope: McpScope; entries: Entries }): JSX.Element {
  const { label, detail } = mcpScopeWording[scope];
  return (
    <label class="choice offer">
      <input type="checkbox" name={scope} value="yes" checked={isTicked(entries.values[scope])} />
      <b>{label}</b>
      <span class="detail">{detail}</span>
    </label>
  );
}

const PROOFS = {
  code: {
    label: 'Code',
    input: { inputMode: 'numeric', autocomplete: 'one-time-code', class: 'short' },
  },
  password: { label: 'Password', input: { type: 'password', autocomplete: 'current-password' } },
} as const;

function ConsentStep({ step, entries }: Props & { step: keyof typeof PROOFS }): JSX.Element {
  const { email = '' } = entries.values;
  const hint = step === 'code' ? `We sent it to ${email}.` : `For ${email}.`;
  return (
    <>
      <input type="hidden" name="email" value={email} />
      <section class="card">
        <Line entries={entries} name={step} required hint={hint} {...PROOFS[step]} />
      </section>
      <fieldset class="field">
        <legend>Allow it to</legend>
        {mcpScopes.map((scope) => (
          <ScopeChoice scope={scope} entries={entries} />
        ))}
        {entries.problems.scopes && (
          <p class="problem danger" role="alert">
            {entries.problems.scopes}
          </p>
        )}
      </fieldset>
      <Choice value="allow" look="main" label="Allow" />
      <Choice value="email" look="plain" label="Start again" />
    </>
  );
}

function ConnectPage(props: Props): JSX.Element {
  const { asking, step } = props;
  return (
    <main class="column">
      <header class="banner">
        <p>Fitness Studio Admin</p>
        <h1>{asking.name} wants to connect to your studio</h1>
      </header>
      <p class="card">
        Access goes to <b>{asking.destination}</b>. Carry on only if you started this yourself, and
        that is who you expect.
      </p>
      <form method="post">
        {step === 'email' ? <EmailStep {...props} /> : <ConsentStep {...props} step={step} />}
        <Choice value="deny" look="plain" label="Don’t connect" />
      </form>
      <p class="footnote muted">You can revoke it at any time under Settings, Connections.</p>
    </main>
  );
}

export function connectPage(props: Props): RenderedPage {
  // Browsers hold a form's redirects to its policy, and the assistant's own may go on elsewhere.
  const formTargets = ['https:', new URL(props.asking.query.redirect_uri).protocol];
  const options = { title: 'Connect an assistant', style: 'form.css', formTargets };
  return renderPage(options, <ConnectPage {...props} />);
}
