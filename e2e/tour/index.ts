// A walk past every screen and dialog. Each leg starts signed out, in the demo
// club, and calls `stop(route, name, text)` wherever there is something to see.
import { seedDemoClub } from './club';
import { checkingIn, planning } from './organiser';
import { arriving, importing, racing, training } from './runner';

const LEGS = [arriving, racing, importing, training, planning, checkingIn];

/** Fills an empty server, then calls `visit` at each stop, once its text shows. */
export async function takeTour(server, openApp, visit) {
  const club = await seedDemoClub(server);
  for (const leg of LEGS) {
    const app = await openApp();
    async function stop(route, name, text) {
      await app.see(text);
      await visit({ route, name, page: app.page });
    }
    await leg({ app, stop, club, server });
    await app.context.close();
  }
}
