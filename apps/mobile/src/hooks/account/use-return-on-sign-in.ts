import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { forgetErrand, useErrand, type SignInPurpose } from '../../services/account/sign-in-errand';
import { useSignedIn } from '../../store/session';
import { useBack } from '../use-back';

/** Closes Sign-in once there is an account, and finishes what opened it. Gives what that was. */
export function useReturnOnSignIn(): SignInPurpose | undefined {
  const back = useBack();
  const signedIn = useSignedIn();
  const [{ purpose }] = useState(useErrand.getState);

  useEffect(() => forgetErrand, []);
  useFocusEffect(
    useCallback(() => {
      if (!signedIn) return;
      const { resume } = useErrand.getState();
      forgetErrand();
      back();
      resume?.();
    }, [signedIn, back]),
  );
  return purpose;
}
