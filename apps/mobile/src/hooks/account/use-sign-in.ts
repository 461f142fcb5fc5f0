import { CODE_LENGTH, emailSchema, requestCode, verifyCode } from '@overline/core/api/accounts';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { enterAccount, phoneSettings } from '../../services/account/session';
import { request } from '../../services/api';
import type { FailureCode } from '../../services/api-error';
import { useLanguage } from '../use-t';
import { useCountdown } from './use-countdown';

/** A wait this short means that a code went to the address a moment ago, and is still good. */
const RESEND_WAIT_SECONDS = 60;

export type SignInProblem = FailureCode | 'not_an_email' | 'short_code' | 'mail_down';

export function useSignIn() {
  const language = useLanguage();
  const [email, setEmail] = useState('');
  const [code, setCode] = useState('');
  const [sentTo, setSentTo] = useState<string>();
  const [problem, setProblem] = useState<SignInProblem>();
  const [resendIn, startCountdown] = useCountdown();
  const attempt = { onMutate: () => setProblem(undefined) };

  function awaitCode(address: string, seconds: number) {
    setSentTo(address);
    setCode('');
    startCountdown(seconds);
  }

  const sending = useMutation({
    ...attempt,
    mutationKey: [requestCode.path],
    mutationFn: (address: string) => request(requestCode, { body: { email: address, language } }),
    onSuccess: ({ resendAfterSeconds }, address) => awaitCode(address, resendAfterSeconds),
    onError: ({ code: refusal, retryAfterSeconds: wait = Infinity }, address) => {
      if (refusal === 'too_many_requests' && wait <= RESEND_WAIT_SECONDS) awaitCode(address, wait);
      else setProblem(refusal === 'unavailable' ? 'mail_down' : refusal);
    },
  });
  const checking = useMutation({
    ...attempt,
    mutationFn: (digits: string) =>
      request(verifyCode, {
        body: { email: sentTo ?? email, code: digits, preferences: phoneSettings() },
      }),
    onSuccess: enterAccount,
    onError: (error) => setProblem(error.code),
  });

  function send() {
    const address = sentTo ?? emailSchema.safeParse(email).data;
    if (!address) setProblem('not_an_email');
    else if (!sending.isPending) sending.mutate(address);
  }

  function check(digits = code) {
    if (digits.length < CODE_LENGTH) setProblem('short_code');
    else if (!checking.isPending) checking.mutate(digits);
  }

  function editEmail(text: string) {
    setEmail(text);
    setSentTo(undefined);
    setProblem(undefined);
  }

  /** A pasted code may come with spaces or words around it. A whole one is checked at once. */
  function editCode(text: string) {
    const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    if (digits === code) return;
    setCode(digits);
    setProblem(undefined);
    if (digits.length === CODE_LENGTH) check(digits);
  }

  const busy = { sending: sending.isPending, checking: checking.isPending };
  return { email, code, sentTo, problem, resendIn, ...busy, editEmail, editCode, send, check };
}

export type SignInForm = ReturnType<typeof useSignIn>;
