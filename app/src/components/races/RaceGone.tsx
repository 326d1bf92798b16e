import { SubPage } from '../Page';
import { Empty } from '../States';

/** For a race deleted, perhaps on another device, while its page was open. */
export function RaceGone() {
  return (
    <SubPage title="Race">
      <Empty title="This race is no longer in your log" />
    </SubPage>
  );
}
