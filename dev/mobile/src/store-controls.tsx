import { Chip } from '@overline/mobile/src/components/ui/chip';
import { useT } from '@overline/mobile/src/hooks/use-t';
import { useSignedIn } from '@overline/mobile/src/store/session';
import { PURCHASE_ENDINGS, storeCommands, useFakeStore } from './fake-billing';
import { PanelGroup } from './panel-group';
import { useDevWords } from './words';

const GRANTED = ['all_monthly', 'nfl_monthly', 'nba_monthly'] as const;
const EVENTS = ['renew', 'failRenewal', 'expire'] as const;

export function StoreControls({ run }: { run: (command: () => void) => void }) {
  const t = useT();
  const words = useDevWords();
  const signedIn = useSignedIn();
  const { purchases, nextPurchase } = useFakeStore();
  return (
    <>
      <PanelGroup title={words.nextPurchase}>
        {PURCHASE_ENDINGS.map((ending) => (
          <Chip
            key={ending}
            label={words.endings[ending]}
            selected={ending === nextPurchase}
            onPress={() => run(() => void useFakeStore.setState({ nextPurchase: ending }))}
          />
        ))}
      </PanelGroup>
      {signedIn && (
        <PanelGroup title={words.grant}>
          {GRANTED.map((plan) => (
            <Chip
              key={plan}
              label={t(`plans.names.${plan}`)}
              onPress={() => run(() => storeCommands.grant(plan))}
            />
          ))}
        </PanelGroup>
      )}
      {purchases.some(({ status }) => status !== 'expired') && (
        <PanelGroup title={words.bought}>
          {EVENTS.map((event) => (
            <Chip key={event} label={words[event]} onPress={() => run(storeCommands[event])} />
          ))}
        </PanelGroup>
      )}
    </>
  );
}
