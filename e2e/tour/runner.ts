/* eslint-env browser */
import { PASSWORD } from '../../server/test/club';
import { addLongestRace } from './club';

const FILE = `Name,Date,Distance,Time,Bib
Spring Five,03/04/2024,5K,25:10,12
Wendlebury Moor Midwinter Fell Race,07/08/2024,12 km,DNF,
Spring Five,03/04/2024,5K,25:10,12
City Ten,05/06/2024,10 mi,1:25:00,F310
`;

const forgetServerAddress = () =>
  new Promise(resolve => {
    indexedDB.open('running-club').onsuccess = ({ target }) => {
      const writing = target.result.transaction('entries', 'readwrite');
      writing.objectStore('entries').put('', 'server.v1');
      writing.oncomplete = () => resolve();
    };
  });

export async function arriving({ app, stop, server }) {
  await stop('SignIn', 'sign-in', 'On your marks');
  await app.tap('Forgot your password?');
  await stop('ResetPassword', 'reset-password', 'Reset your password');
  await app.tap('Cancel');
  await app.createAccount('newcomer@example.org', 'short');
  await stop('SignIn', 'sign-up-refused', /8 characters/);
  await app.fill({ Password: PASSWORD });
  await app.tap('Create account');
  await stop('JoinClub', 'join', 'Find your club');
  await app.tap("I'm setting up a new club");
  await stop('FoundClub', 'found-club', 'Setup code');
  await app.fill({
    'Setup code': server.setupCode,
    'Club name': 'Marshwood Valley Harriers (made-up)',
    'Your name': 'Wilhelmina Featherstonehaugh',
  });
  await app.tap('Create club');
  await stop('Races', 'races-empty', 'Set up the club');
  await app.tap('Group results');
  await stop('GroupResults', 'no-group', 'Join a group to compare');
  await app.tap('Back');
  await app.tab('Sessions');
  await stop('Sessions', 'sessions-empty', 'No sessions in the next');
  await app.tab('Reports');
  await stop('Reports', 'reports-empty', 'Nothing to report yet');
  await app.tab('Profile');
  await app.tap('Request data deletion');
  await stop('Profile', 'deletion', 'Delete your account and data?');
  await app.tap('Cancel');
  await app.tap('Sign out');
  await app.see('On your marks');

  // Only a phone offers the address form. A browser reaches it by having none.
  await app.page.evaluate(forgetServerAddress);
  await app.page.reload();
  await app.fill({ 'E-mail': 'newcomer@example.org', Password: PASSWORD });
  await app.tap('Sign in');
  await stop('ServerAddress', 'server-address', "Your club's server");
}

export async function racing({ app, stop, club }) {
  await app.signIn(club.runner);
  await stop('Races', 'races', '5K best');
  await app.find('button', /, PR/).first().click();
  await stop('RaceDetail', 'race', /^Your .* record$/);
  await app.tap('Delete');
  await stop('RaceDetail', 'race-delete', 'It goes from your log');
  await app.tap('Cancel');
  await app.tap('Back');

  await app.tap('Add race');
  await app.fill({ 'Race name': 'Spring Dash', Bib: '418' });
  await app.fill({ 'Official time': '21:10' });
  await stop('RaceForm', 'race-form', "That's a new 5K PR");
  await app.tap(/^Date/);
  await stop('RaceForm', 'date-picker', 'March 2027');
  await app.tap(/Choose a year/);
  await stop('RaceForm', 'year-picker', '1999');
  await app.tap('Close');
  await app.tap('Custom', 'radio');
  await app.fill({ 'Race name': '', 'Official time': '25:7x' });
  await app.tap('Save');
  await stop('RaceForm', 'race-form-refused', 'Use the format');
  await app.tap('Cancel');
  await stop('RaceForm', 'discard', 'Discard your changes?');
  await app.tap('Discard');

  await app.tap('Group results');
  await stop('GroupResults', 'group-results', 'Orchard Park 5K');
  await app.tap('By race', 'radio');
  await stop('GroupResults', 'group-races', /\d runners/);
  await app
    .find('button', /\d runners/)
    .first()
    .click();
  await stop('GroupResults', 'group-race', /\/km/);
  await app.tap('Back');

  await addLongestRace(club.runner);
  await app.page.reload();
  await stop('Races', 'races-long-name', 'Wendlebury');
  await app.tap(/Wendlebury.*, PR/);
  await stop('RaceDetail', 'race-long-name', 'The time to beat');
  await app.tap('Share');
  await stop('ShareCard', 'share', 'A personal record!');
}

export async function importing({ app, stop, club }) {
  await app.signIn(club.runner);
  await app.tab('Profile');
  await app.tap('Import and export races');
  await stop('RaceFiles', 'race-files', 'Bring your history');
  await app.chooseFile(FILE);
  await stop('ImportPreview', 'import-question', 'Day first');
  await app.tap('Day first');
  await stop('ImportPreview', 'import', 'City Ten');
  await app.tap('Edit line 3');
  await stop('ImportLineForm', 'import-line', 'Official time');
  await app.tap('Cancel');
  await app.tap('Columns');
  await app.tap(/^Bib/);
  await stop('ImportPreview', 'import-column', 'Which column');
}

export async function training({ app, stop, club }) {
  await app.signIn(club.runner);
  await app.tab('Sessions');
  await stop('Sessions', 'sessions', 'Drills and strides');
  await app.tap(/^Filter/);
  await stop('Sessions', 'session-filter', 'Show sessions');
  await app.tap('Cancel');
  await app.find('button', /Drills and strides.*seat/).click();
  await stop('SessionDetail', 'session', 'seats taken');
  await app.tap('Back');
  await app.tap(/^Thursday 4 March/);
  await stop('Sessions', 'sessions-one-day', 'Join waiting list');
  await app.tap(/Running form clinic.*waiting$/);
  await stop('SessionDetail', 'session-full', 'first in line');
  await app.tap('Back');

  await app.tap('My past sessions');
  await stop('PastSessions', 'past-sessions', 'You came to');
  await app.tap('Back');
  await app.tap('My sessions in my calendar');
  await stop('CalendarFeed', 'calendar', 'Make my link');
  await app.tap('Make my link');
  await stop('CalendarFeed', 'calendar-link', 'Your private link');
  await app.tap('Back');
  await app.tap(/^Inbox/);
  await stop('Inbox', 'inbox', 'Club vests');
  await app.tap('Back');
  await app.tab('My QR');
  await stop('MyQr', 'my-qr', 'Show this to your site manager');

  await app.tab('Profile');
  await stop('Profile', 'profile', 'Session reminders');
  await app.tap(/^Name and group/);
  await stop('ProfileForm', 'profile-form', 'Swifts');
  await app.tap('Cancel');
  await app.tap(/^Change password/);
  await stop('PasswordForm', 'password-form', 'Current password');
  await app.tap('Cancel');

  await app.tab('Sessions');
  await app.tap('Show all 14 days');
  await app.page.route('**/register', route => route.abort());
  await app.tap('Cancel: Drills and strides');
  await stop('Sessions', 'retry-toast', 'Retry');
  await app.context.setOffline(true);
  await stop('Sessions', 'sessions-offline', "You're offline");
}
