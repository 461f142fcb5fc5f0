import { easternDay } from '@overline/core/time';
import { AlertText } from '@overline/mobile/src/components/ui/alert-text';
import { Button } from '@overline/mobile/src/components/ui/button';
import { Chip } from '@overline/mobile/src/components/ui/chip';
import { Sheet } from '@overline/mobile/src/components/ui/sheet';
import { Text } from '@overline/mobile/src/components/ui/text';
import { useFormat } from '@overline/mobile/src/hooks/use-format';
import { useNow } from '@overline/mobile/src/hooks/use-now';
import { useT } from '@overline/mobile/src/hooks/use-t';
import { showBanner } from '@overline/mobile/src/store/banners';
import { useMutation } from '@tanstack/react-query';
import { denyPermission, fireSampleNotice, playNextGames, signInAs } from './commands';
import { useDevState } from './dev-state';
import { useFakePhone } from './fake-push';
import { PanelGroup } from './panel-group';
import { StoreControls } from './store-controls';
import { useDevWords } from './words';

/** Closes after each command, so that what the command does can be seen. */
export function DevPanel({ onClose }: { onClose: () => void }) {
  const t = useT();
  const words = useDevWords();
  const format = useFormat();
  const now = useNow();
  const logins = useDevState((state) => state.logins);
  const denied = useFakePhone((phone) => phone.denied);
  const {
    mutate: run,
    variables: running,
    isPending,
    error,
  } = useMutation({
    mutationFn: async (command: () => void | Promise<void>) => command(),
    onSuccess: onClose,
  });

  async function fire() {
    if (!(await fireSampleNotice())) showBanner({ text: words.needsPick });
  }

  return (
    <Sheet title={words.title} onClose={onClose}>
      {error && <AlertText text={t(`errors.${error.code}`)} />}
      <Button
        icon="time-outline"
        label={words.play}
        busy={isPending && running === playNextGames}
        onPress={() => run(playNextGames)}
      />
      <Text variant="caption" color="muted">
        {`${words.playNote} ${words.clock}: ${format.day(easternDay(now))}, ${format.time(now)}.`}
      </Text>
      <PanelGroup title={words.logins}>
        {logins.map(({ kind, email }) => (
          <Chip key={kind} label={words.kinds[kind]} onPress={() => run(() => signInAs(email))} />
        ))}
      </PanelGroup>
      <StoreControls run={run} />
      <PanelGroup title={words.push}>
        <Chip
          label={words.deny}
          selected={denied}
          onPress={() => run(() => denyPermission(!denied))}
        />
        <Chip label={words.fire} onPress={() => run(fire)} />
      </PanelGroup>
    </Sheet>
  );
}
