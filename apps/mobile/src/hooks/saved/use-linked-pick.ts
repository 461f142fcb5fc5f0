import type { SavedPick } from '@overline/core/api/saved';
import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { z } from 'zod';
import { setSport } from '../../store/preferences';
import { useParams } from '../use-params';

const SINGLED_OUT_FOR = 5_000;

/** The id of the pick that the address leads to. Its sport is chosen, and it stands out a while. */
export function useLinkedPick(picks: readonly SavedPick[]): string | undefined {
  const { pick: id } = useParams({ pick: z.guid() });
  const sport = picks.find((pick) => pick.id === id)?.game.sport;
  useFocusEffect(
    useCallback(() => {
      if (!id || !sport) return;
      setSport(sport);
      const timer = setTimeout(() => router.setParams({ pick: undefined }), SINGLED_OUT_FOR);
      return () => clearTimeout(timer);
    }, [id, sport]),
  );
  return id;
}
