import { resetPhone } from '../fakes';

const personalError = () =>
  new TypeError('No seat for ann@example.org\n    at Riverside:18:30');

function startRelease({ linked }) {
  const firebase = { getCrashlytics: jest.fn(), recordError: jest.fn() };
  const load = jest.fn(() => firebase);
  jest.doMock('@react-native-firebase/crashlytics', load);
  jest
    .spyOn(require('react-native').TurboModuleRegistry, 'get')
    .mockReturnValue(linked ? {} : null);
  const reports = require('@/device/crashReports');
  reports.startCrashReports();
  return { ...reports, firebase, load };
}

let uncaughtHandler;

beforeEach(() => {
  resetPhone();
  jest.replaceProperty(global, '__DEV__', false);
  uncaughtHandler = jest.fn();
  jest.replaceProperty(global, 'ErrorUtils', {
    getGlobalHandler: () => uncaughtHandler,
    setGlobalHandler: handler => (uncaughtHandler = handler),
  });
});
afterEach(() => jest.restoreAllMocks());

test('a build without Firebase never loads it', () => {
  const { reportCrash, load } = startRelease({ linked: false });
  reportCrash(personalError());
  expect(load).not.toHaveBeenCalled();
});

test("a report has the error's class and frames, and none of its message", () => {
  const { reportCrash, firebase } = startRelease({ linked: true });
  reportCrash(personalError());
  reportCrash('ann@example.org');

  const [error, thrownText] = firebase.recordError.mock.calls.map(
    call => call[1],
  );
  expect(error.message).toBe('TypeError');
  expect(error.stack).toContain('personalError');
  expect(error.stack).not.toMatch(/ann@|Riverside/);
  expect(thrownText.message).toBe('Thrown string');
});

test("an uncaught error loses its message before Firebase's handler sees it", () => {
  const firebaseHandler = uncaughtHandler;
  startRelease({ linked: true });
  uncaughtHandler(personalError(), true);
  expect(firebaseHandler).toHaveBeenCalledWith(
    expect.objectContaining({ message: 'TypeError' }),
    true,
  );
});
