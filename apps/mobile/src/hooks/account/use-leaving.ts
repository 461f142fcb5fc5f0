import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { eraseAccount, leaveAccount } from '../../services/account/session';
import { flushQueue } from '../../services/saved/replay';

/** Signing out and deleting the account. Each asks first where something would be lost. */
export function useLeaving() {
  const [question, setQuestion] = useState<'signOut' | 'delete'>();
  const close = () => setQuestion(undefined);
  const flushing = useMutation({
    mutationFn: flushQueue,
    onSuccess: (unsent) => (unsent ? setQuestion('signOut') : leaveAccount()),
  });
  const erasing = useMutation({ mutationFn: eraseAccount, onSuccess: close });

  return {
    question,
    close,
    unsent: flushing.data ?? 0,
    signingOut: flushing.isPending,
    signOut: () => flushing.mutate(),
    signOutAnyway: () => {
      close();
      leaveAccount();
    },
    askToDelete: () => {
      erasing.reset();
      setQuestion('delete');
    },
    deleting: erasing.isPending,
    deleteFailure: erasing.error?.code,
    deleteAccount: () => erasing.mutate(),
  };
}
