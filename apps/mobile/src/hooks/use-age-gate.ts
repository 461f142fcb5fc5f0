import { checkAge, type AgeCheck } from '@overline/core/accounts/age';
import { easternDay } from '@overline/core/time';
import { useState, useSyncExternalStore } from 'react';
import { onTick } from '../services/ticks';
import { useAge } from '../store/age';

export function useAgeGate() {
  const today = useSyncExternalStore(onTick, () => easternDay(Date.now()));
  const blocked = useAge(({ blockedUntil }) => blockedUntil !== null && today < blockedUntil);
  const [year, setYear] = useState('');
  const [verdict, setVerdict] = useState<AgeCheck['verdict']>();

  function edit(text: string) {
    setYear(text);
    setVerdict(undefined);
  }

  function submit(hadBirthday?: boolean) {
    const check = checkAge(year, today, hadBirthday);
    setVerdict(check.verdict);
    if (check.verdict === 'adult') useAge.setState({ ageConfirmed: true, blockedUntil: null });
    if (check.verdict === 'minor') useAge.setState({ blockedUntil: check.blockedUntil });
  }

  return { blocked, year, verdict, edit, submit };
}
