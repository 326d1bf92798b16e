import { foundClub, ok } from '../../server/test/club';
import { asyncStorage, network, resetPhone, restartApp } from './fakes';
import { withRealServer } from './realServer';

jest.setTimeout(180_000);

const server = withRealServer();
const PATIENT = { timeout: 20_000 };
let runner;
let ui;

function launch() {
  ui = require('@testing-library/react-native/pure');
  const { createElement } = require('react');
  ui.render(createElement(require('../App').default));
}

const buttons = name => ui.screen.findAllByRole('button', { name }, PATIENT);
const see = text => ui.screen.findByText(text, {}, PATIENT);

async function tap(name) {
  const button = (await buttons(name)).at(-1);
  // The handler is not awaited, since it may be waiting on a dialog.
  await ui.act(async () => {
    ui.fireEvent.press(button);
  });
}

async function fill(fields) {
  for (const [label, text] of Object.entries(fields)) {
    const input = await ui.screen.findByLabelText(label, {}, PATIENT);
    await ui.act(async () => ui.fireEvent.changeText(input, text));
  }
}

async function addRace(name, time) {
  await tap('Add race');
  await fill({ 'Race name': name, 'Official time': time });
  await tap('Save');
}

const stamped = async () =>
  (await buttons(/, PR/)).map(
    row => row.props.accessibilityLabel.split(',')[0],
  );

beforeEach(async () => {
  resetPhone();
  asyncStorage.items.set('server.v1', server.url);
  runner = await (await foundClub(server)).addMember();
  launch();
  await fill({ 'E-mail': runner.email, Password: runner.password });
  await tap('Sign in');
  await see('No races yet');
});

afterEach(() => ui.cleanup());

test('acceptance check 1: PR badge, and acceptance check 2: PR after delete', async () => {
  await addRace('Slow', '25:00');
  await addRace('Fast', '24:10');
  expect(await stamped()).toEqual(['Fast']);

  await tap(/^Fast,/);
  await tap('Delete');
  await tap('Delete race');
  expect(await stamped()).toEqual(['Slow']);
});

test('acceptance check 3: time validation', async () => {
  await addRace('Typo', '25:7x');
  await see(/Use the format h:mm:ss/);
  expect(await ok(runner.get('/races'))).toEqual([]);
});

test('acceptance check 11: an offline race survives the app being killed, then syncs', async () => {
  await ui.act(() => network.setOnline(false));
  await addRace('Valley', '26:00');
  await see('Not sent yet');
  ui.cleanup();
  restartApp();
  launch();
  await see('Not sent yet');
  expect(await ok(runner.get('/races'))).toEqual([]);

  await ui.act(() => network.setOnline(true));
  await ui.waitFor(
    () => expect(ui.screen.queryByText('Not sent yet')).toBeNull(),
    PATIENT,
  );
  expect(await ok(runner.get('/races'))).toMatchObject([{ name: 'Valley' }]);
});
