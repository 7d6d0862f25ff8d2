import { useEffect, useState } from 'react';
import * as v from 'valibot';
import {
  problemsOfError,
  problemsOfIssues,
  type AccountField,
  type AccountProblems,
} from '@/components/shared/account/problems';
import { signInForm, signUpForm } from '@/core/sync/credentials';
import { APP_REDIRECT_PATH, type Provider, type SignedIn, type SignInOptions } from '@/core/sync/protocol';
import { authorize } from '@/platform/authorize';
import { allowsHttp, CAN_CHOOSE_SERVER } from '@/platform/server-address';
import { usePreferences } from '@/store/preferences';
import { session } from '@/store/session/current';
import { readServerAddress, whyNoAnswer } from '@/store/session/server-address';
import type { HttpBackend } from '@/store/sync/http-backend';

const OPTIONS_RETRY_MS = 3000;
const USUAL_OPTIONS: SignInOptions = { providers: [], canSignUp: true };

export type SignInField = Exclude<AccountField, 'newPassword'>;

/** What a server offers. Until it answers there are no providers, and passwords still work. */
function useSignInOptions(server: string | undefined): SignInOptions {
  const [offer, setOffer] = useState<{ server: string; options: SignInOptions }>();
  useEffect(() => {
    if (!server) return;
    let wanted = true;
    let retry: ReturnType<typeof setTimeout>;
    const ask = (): Promise<unknown> =>
      session
        .backend(server)
        .fetchSignInOptions()
        .then(
          (options) => wanted && setOffer({ server, options }),
          () => wanted && (retry = setTimeout(ask, OPTIONS_RETRY_MS)),
        );
    void ask();
    return () => {
      wanted = false;
      clearTimeout(retry);
    };
  }, [server]);
  return offer && offer.server === server ? offer.options : USUAL_OPTIONS;
}

/** The state and the actions of the sign-in screen. Success ends the screen, through the session. */
export function useSignIn(lastEmail: string) {
  const [values, setValues] = useState({ server: session.server, displayName: '', email: lastEmail, password: '' });
  const [isNew, setIsNew] = useState(false);
  const [problems, setProblems] = useState<AccountProblems>({});
  const [busy, setBusy] = useState(false);
  // A half-typed address is somebody else's, so providers are asked for only once the field is left.
  const [settledServer, setSettledServer] = useState(values.server);
  const settledOptions = useSignInOptions(readServerAddress(settledServer));
  const server = readServerAddress(values.server);

  async function attempt(ask: (backend: HttpBackend) => Promise<SignedIn | undefined>) {
    if (busy) return;
    if (!server) return setProblems({ server: 'notAServer' });
    setBusy(true);
    setProblems({});
    const noAnswer = CAN_CHOOSE_SERVER ? whyNoAnswer(server, allowsHttp) : undefined;
    const refused = (error: unknown) => void setProblems(problemsOfError(error, noAnswer));
    const signedIn = await ask(session.backend(server)).catch(refused);
    const { locale } = usePreferences.getState();
    if (signedIn) await session.begin(server, signedIn, locale).catch(() => setProblems({ form: 'notStored' }));
    setBusy(false);
  }

  function submit() {
    const form = v.safeParse(isNew ? signUpForm : signInForm, values, { abortPipeEarly: true });
    if (!form.success) return setProblems(problemsOfIssues(form.issues));
    const locale = usePreferences.getState().locale ?? undefined;
    void attempt(async (backend) => {
      const credentials = { ...form.output, deviceKey: await session.deviceKey(backend.address) };
      return isNew ? backend.signUp({ displayName: '', ...credentials, locale }) : backend.signIn(credentials);
    });
  }

  const continueWith = (provider: Provider) =>
    attempt(async (backend) => {
      const code = await authorize(provider, backend.address + APP_REDIRECT_PATH).catch(
        () => void setProblems({ form: 'providerRefused' }),
      );
      return code && backend.signIn({ provider: provider.id, ...code });
    });

  return {
    values,
    problems,
    isNew,
    busy,
    ...(settledServer === values.server ? settledOptions : USUAL_OPTIONS),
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
