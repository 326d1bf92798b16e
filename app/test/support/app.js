/* eslint-env jest */
import { foundClub } from '../../../server/test/club';
import {
  appState,
  asyncStorage,
  backgroundFetch,
  clock,
  notifications,
  resetPhone,
  restartApp,
} from '../fakes';
import { realNow } from '../fakes/clock';
import { openLink } from './link';
import { withRealServer } from './realServer';
import { fill, findAll, openTab, see, tap } from './screen';

let mounted;

/** Runs index.js, as the system does with or without a screen. Returns the root component. */
function startProcess() {
  const { AppRegistry } = require('react-native');
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');
  return register.mock.lastCall[1]();
}

export function launch() {
  appState.set('active');
  const Root = startProcess();
  const { createElement } = require('react');
  const { render } = require('@testing-library/react-native/pure');
  mounted = render(createElement(Root));
}

export function kill() {
  mounted?.unmount();
  mounted = undefined;
  restartApp();
}

export function relaunch() {
  kill();
  launch();
}

/** Android's background turn for an app that is closed, and is closed again after. */
export async function fetchHeadless() {
  appState.set('background');
  startProcess();
  await backgroundFetch.headlessTask({ taskId: 'headless' });
  restartApp();
}

export async function signIn({ email, password }) {
  await fill({ 'E-mail': email, Password: password });
  await tap('Sign in');
  await findAll('tab', 'Races');
}

export async function launchAs(person) {
  launch();
  await signIn(person);
}

export async function signOut() {
  await openTab('Profile');
  await tap('Sign out');
  await see('On your marks');
}

/**
 * Gives each test a new phone, linked to the real server, and a new club with
 * one runner. A test fails if the app writes to the console or reports a crash.
 */
export function withPhoneAndClub() {
  // The first launch compiles the whole app.
  jest.setTimeout(180_000);
  const server = withRealServer();
  const world = {
    server,

    /** Moves both clocks on. The phone's alarms fire, then the server's jobs run. */
    async travelTo(time) {
      const phoneTime = Date.now() + time - server.clock.now();
      const jobs = server.setTime(time);
      clock.set(phoneTime);
      notifications.fireDue();
      await jobs;
    },
  };

  beforeEach(async () => {
    // A real server answers when it likes, which no `act` can enclose.
    global.IS_REACT_ACT_ENVIRONMENT = false;
    world.complaints = [];
    for (const level of ['error', 'warn']) {
      jest
        .spyOn(console, level)
        .mockImplementation((...words) => world.complaints.push(words));
    }
    resetPhone();
    await server.setTime(realNow());
    world.link = await openLink(server.url);
    asyncStorage.items.set('server.v1', world.link.url);
    world.club = await foundClub(server);
    world.runner = await world.club.addMember();
  });

  afterEach(() => {
    kill();
    world.link.close();
    expect(world.complaints).toEqual([]);
  });

  return world;
}
