import { useEffect, useState } from 'react';
import * as v from 'valibot';
import { signInForm, signUpForm, type CredentialProblem } from '@/core/sync/credentials';
import { ApiError, type Provider, type SignedIn } from '@/core/sync/protocol';
import { authorize } from '@/platform/authorize';
import { usePreferences } from '@/store/preferences';
import { session } from '@/store/session/current';
import { readServerAddress } from '@/store/session/server-address';
import type { HttpBackend } from '@/store/sync/http-backend';

const REFUSALS = ['wrongCredentials', 'emailTaken', 'tooManyAttempts', 'providerRefused'] as const;
const PROVIDERS_RETRY_MS = 3000;

export type SignInProblem = CredentialProblem | (typeof REFUSALS)[number] | 'notAServer' | 'unreachable' | 'notStored';
export type SignInField = 'server' | 'displayName' | 'email' | 'password';
type Problems = Partial<Record<SignInField | 'form', SignInProblem>>;

function problemsOf(error: unknown): Problems {
  const code = REFUSALS.find((known) => error instanceof ApiError && error.code === known) ?? 'unreachable';
  return code === 'emailTaken' ? { email: code } : { form: code };
}

/** The providers of a server. Until it answers there are none, and passwords still work. */
function useProviders(server: string | undefined): readonly Provider[] {
  const [offer, setOffer] = useState<{ server: string; providers: readonly Provider[] }>();
  useEffect(() => {
    if (!server) return;
    let wanted = true;
    let retry: ReturnType<typeof setTimeout>;
    const ask = (): Promise<unknown> =>
      session
        .backend(server)
        .fetchSignInOptions()
        .then(
          ({ providers }) => wanted && setOffer({ server, providers }),
          () => wanted && (retry = setTimeout(ask, PROVIDERS_RETRY_MS)),
        );
    void ask();
    return () => {
      wanted = false;
      clearTimeout(retry);
    };
  }, [server]);
  return offer && offer.server === server ? offer.providers : [];
}

/** The state and the actions of the sign-in screen. Success ends the screen, through the session. */
export function useSignIn(lastEmail: string) {
  const [values, setValues] = useState({ server: session.server, displayName: '', email: lastEmail, password: '' });
  const [isNew, setIsNew] = useState(false);
  const [problems, setProblems] = useState<Problems>({});
  const [busy, setBusy] = useState(false);
  // A half-typed address is somebody else's, so providers are asked for only once the field is left.
  const [settledServer, setSettledServer] = useState(values.server);
  const providers = useProviders(readServerAddress(settledServer));
  const server = readServerAddress(values.server);

  async function attempt(ask: (backend: HttpBackend) => Promise<SignedIn | undefined>) {
    if (busy) return;
    if (!server) return setProblems({ server: 'notAServer' });
    setBusy(true);
    setProblems({});
    const signedIn = await ask(session.backend(server)).catch((error) => void setProblems(problemsOf(error)));
    if (signedIn) await session.begin(server, signedIn).catch(() => setProblems({ form: 'notStored' }));
    setBusy(false);
  }

  function submit() {
    const form = v.safeParse(isNew ? signUpForm : signInForm, values, { abortPipeEarly: true });
    if (!form.success) {
      return setProblems(Object.fromEntries(form.issues.map((issue) => [v.getDotPath(issue), issue.message])));
    }
    const locale = usePreferences.getState().locale ?? undefined;
    void attempt((backend) =>
      isNew ? backend.signUp({ displayName: '', ...form.output, locale }) : backend.signIn(form.output),
    );
  }

  const continueWith = (provider: Provider) =>
    attempt(async (backend) => {
      const code = await authorize(provider).catch(() => void setProblems({ form: 'providerRefused' }));
      return code && backend.signIn({ provider: provider.id, ...code });
    });

  return {
    values,
    problems,
    isNew,
    busy,
    providers: settledServer === values.server ? providers : [],
    submit,
    continueWith,
    settleServer: () => setSettledServer(values.server),
    set(field: SignInField, text: string) {
      setValues((before) => ({ ...before, [field]: text }));
      setProblems((before) => ({ ...before, [field]: undefined, form: undefined }));
    },
    switchMode() {
      setIsNew(!isNew);
      setProblems({});
    },
  };
}
