import { ok } from '../../server/test/club';
import { fitCamera } from './camera';

export async function planning({ app, stop, club }) {
  await app.signIn(club.admin);
  await app.tab('Manage');
  await stop('Manage', 'manage', /seats taken/);
  await app.tap('New session');
  await app.fill({ Title: 'Track intervals' });
  await app.tap('Riverside Track', 'radio');
  await app.tap('Repeat every week', 'switch');
  await stop('SessionForm', 'session-form', 'Keeps going');
  await app.tap('Ends on a date', 'radio');
  await app.tap('Tue', 'checkbox');
  await app.fill({ Notes: 'Bring water.' });
  await app.tap('Save');
  await stop('SessionForm', 'session-form-refused', /least one/);
  await app.tap('Cancel');
  await app.tap('Discard');
  await app.tap('Send an update');
  await stop('UpdateForm', 'update-form', 'The whole club');
  await app.tap('Cancel');

  await app.tap('Club settings');
  await stop('ClubAdmin', 'club', 'Join code');
  await app.tap(/^Beacon Hill/);
  await stop('SiteForm', 'site-form', 'Marcus');
  await app.tap('Cancel');
  await app.tap('Swifts');
  await stop('GroupForm', 'group-form', 'Delete group');
  await app.tap('Cancel');
  await app.tap(/^Members/);
  await stop('Members', 'members', 'admin@example.org');
  await app.tap(/^Ada Whitlock/);
  await stop('MemberForm', 'member-form', 'Swifts');
  await app.tap('Issue a password reset code');
  await stop('MemberForm', 'reset-code', 'It works once');
  await app.tap('Done');
  await app.tap('Cancel');
  await app.tap('Back');
  await app.tap('Back');

  await app.tab('Reports');
  await stop('Reports', 'reports', 'Site ranking');
  await app.tap(/^From/);
  await app.tap('Previous month');
  await app.tap('Previous month');
  await app.tap(/ 14 December/);
  await stop('Reports', 'reports-long-range', 'Site ranking');
}

export async function checkingIn({ app, stop, club }) {
  await app.signIn(club.admin);
  const camera = await fitCamera(app.page);
  await app.tab('My QR');
  const ownCode = await app.find('img', 'Your check-in code').screenshot();
  await app.tab('Manage');
  await app.tap(/Drills and strides/);
  await stop('Registrations', 'registrations', '3 checked in');
  await app.tap('Add walk-in');
  await app.find('button', /^Bea/).first().waitFor();
  await stop('AddWalkIn', 'walk-in', 'Add a walk-in');
  await app.tap('Back');
  await app.tap('Back');

  const [, tonight] = await ok(club.admin.get('/sessions'));
  await club.admin.delete(`/sessions/${tonight.id}/register`);
  await app
    .find('button', /Track intervals/)
    .first()
    .click();
  await app.tap('Scan');
  await stop('Scanner', 'scanner', 'Point the camera');
  await camera.show(ownCode);
  await stop('Scanner', 'scanner-amber', 'Not registered');
  await app.tap('Add walk-in');
  await stop('Scanner', 'scanner-green', 'Walk-in: ');
  await app.context.setOffline(true);
  await stop('Scanner', 'scanner-offline', 'Scanning needs a connection');
  await app.tap('Back');
  await app.context.setOffline(false);
  await app.tap('Back');

  await app.tap(/^Wednesday 3 March/);
  await app.tap(/Hill repeats/);
  await app.tap('Cancel session');
  await stop('Registrations', 'cancel-scope', 'Cancel which sessions?');
  await app.tap('Go back');
  await app.tap('Scan');
  await stop('Scanner', 'scanner-red', 'Check-in is closed');
  await app.tap('Back');
  await camera.deny();
  await app.tap('Scan');
  await stop('Scanner', 'scanner-denied', 'The camera is turned off');
}
