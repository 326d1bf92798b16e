/* eslint-env jest */

const PATIENT = { timeout: 20_000, interval: 25 };

/** Required anew each time, because every start of the app has its own React. */
const ui = () => require('@testing-library/react-native/pure');

export const screen = () => ui().screen;

export const within = element => ui().within(element);

/** Waits until `check` stops throwing. */
export const eventually = check => ui().waitFor(check, PATIENT);

/** Not `findAllBy`, which prints the whole tree at every attempt. */
function waitForAny(wanted, query) {
  const attempt = () => {
    const found = query();
    if (found.length === 0) {
      throw new Error(`Found no ${wanted}.`);
    }
    return found;
  };
  return ui().waitFor(attempt, { ...PATIENT, onTimeout: withShownText });
}

function withShownText(error) {
  const texts = screen().queryAllByText(/./);
  const shown = texts.map(text => [text.props.children].flat().join(''));
  const said = `${error.message} The screen says: ${shown.join(' | ')}`;
  error.stack = error.stack.replace(error.message, () => said);
  return Object.assign(error, { message: said });
}

export const see = text =>
  waitForAny(`text ${text}`, () => screen().queryAllByText(text));

export const isShown = text => screen().queryAllByText(text).length > 0;

export const seeNo = text =>
  eventually(() => expect(isShown(text)).toBe(false));

export const findAll = (role, name, state) =>
  waitForAny(`${role} ${name}`, () =>
    screen().queryAllByRole(role, { name, ...state }),
  );

export async function tap(name, role = 'button') {
  const enabled = await findAll(role, name, { disabled: false });
  // The last is the topmost. Its handler is not awaited, as it may wait on a dialog.
  ui().fireEvent.press(enabled.at(-1));
}

export const openTab = name => tap(name, 'tab');

export async function field(label) {
  const labelled = () => screen().queryAllByLabelText(label);
  return (await waitForAny(`label ${label}`, labelled)).at(-1);
}

export async function fill(fields) {
  for (const [label, text] of Object.entries(fields)) {
    ui().fireEvent.changeText(await field(label), text);
  }
}

/** Resolves once the switch shows its new value. */
export async function setSwitch(label, value) {
  const expectSwitch = props =>
    eventually(() =>
      expect(screen().getByLabelText(label).props).toMatchObject(props),
    );
  await expectSwitch({ disabled: false });
  ui().fireEvent(await field(label), 'valueChange', value);
  await expectSwitch({ value });
}

/** What the QR code on the screen encodes. */
export async function shownQrPayload() {
  const frame = await field('Your check-in code');
  return frame.findByType(require('react-native-qrcode-svg').default).props
    .value;
}
