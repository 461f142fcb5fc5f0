import { ScreenHeader } from './screen-header';
import { TeamHeader } from './team-header';

/** Holds a team header's place while it loads. After a failure there is only the way back. */
export function WaitingHeader({ loading }: { loading: boolean }) {
  return loading ? <TeamHeader /> : <ScreenHeader />;
}
