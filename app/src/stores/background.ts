import { me } from './account';
import { inbox } from './notices';
import { updateNotifications } from './notifications';
import { syncRaces } from './races';
import { upcomingSessions } from './sessions';
import { restoreSignIn } from './signIn';

/** What the system's background fetch runs, perhaps with no screen mounted. */
export async function catchUpInBackground() {
  await restoreSignIn();
  if (me.peek()?.club) {
    await Promise.all([
      me.refresh(),
      inbox.refresh(),
      upcomingSessions.refresh(),
    ]);
    await updateNotifications();
    await syncRaces();
  }
}
