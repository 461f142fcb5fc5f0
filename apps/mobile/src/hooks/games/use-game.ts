import { getGame } from '@overline/core/api/games';
import { MINUTE } from '@overline/core/time';
import { useLocalSearchParams } from 'expo-router';
import { useCall } from '../use-call';

/** The game that the address names. */
export function useGame() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return useCall(getGame, { params: { id } }, { refetchInterval: MINUTE });
}
