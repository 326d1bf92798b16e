import { asyncStorage, notifications, resetPhone, restartApp } from '../fakes';
import { PLATFORMS, runOn, settle } from './phone';

const HOUR = 3_600_000;
const START = Date.UTC(2027, 0, 6);

const reminder = (id, hours) => ({
  id,
  dueAt: START + hours * HOUR,
  sessionId: `session-${id}`,
  title: 'Reminder: Track',
  body: 'Starts at 18:30.',
});
const notice = (id, kind = 'reminder') => ({
  id,
  kind,
  title: 'Track',
  body: 'Tonight.',
});
const shownIds = () => notifications.shown.map(({ id }) => id);
const scheduledIds = () => [...notifications.scheduled.keys()].sort();
const setClock = hours =>
  jest.spyOn(Date, 'now').mockReturnValue(START + hours * HOUR);

afterEach(() => jest.restoreAllMocks());

describe.each(PLATFORMS)('on %s', os => {
  let gateway;

  async function start(account = 'ann') {
    restartApp();
    runOn(os);
    gateway = require('@/device/push').pushGateway;
    await gateway.registerDevice(account);
  }

  function reach(hours) {
    setClock(hours);
    notifications.fireDue();
  }

  beforeEach(async () => {
    resetPhone();
    setClock(0);
    await start();
  });

  describe('an id is shown once', () => {
    test('when its trigger fires with the app closed, and the notice follows', async () => {
      await gateway.schedule([reminder('a', 1)]);
      reach(1);
      await start();
      await gateway.show(notice('a'));
      expect(shownIds()).toEqual(['a']);
    });

    test('when the notice comes first, even if it is scheduled again', async () => {
      await gateway.schedule([reminder('a', 1)]);
      await gateway.show(notice('a'));
      await start();
      await gateway.schedule([reminder('a', 1)]);
      reach(2);
      expect(shownIds()).toEqual(['a']);
    });

    test('when the same notice arrives by two ways at once', async () => {
      await Promise.all([gateway.show(notice('a')), gateway.show(notice('a'))]);
      expect(shownIds()).toEqual(['a']);
    });

    test('when the alarm is late and the app opens before it', async () => {
      await gateway.schedule([reminder('a', 1)]);
      setClock(1.1);
      await gateway.schedule([reminder('a', 1)]);
      expect(shownIds()).toEqual(['a']);
      reach(2);
      await gateway.show(notice('a'));
      expect(shownIds()).toEqual(['a']);
    });

    test('when it was dropped before it fired, and the server sends it later', async () => {
      await gateway.schedule([reminder('a', 1)]);
      await gateway.schedule([]);
      reach(2);
      expect(shownIds()).toEqual([]);
      await gateway.show(notice('a'));
      expect(shownIds()).toEqual(['a']);
    });
  });

  describe('what is scheduled', () => {
    test("equals the latest list's future reminders", async () => {
      await gateway.schedule([reminder('a', 1), reminder('b', 2)]);
      await gateway.schedule([
        reminder('past', -1),
        reminder('b', 3),
        reminder('c', 4),
      ]);
      expect(scheduledIds()).toEqual(['b', 'c']);
      expect(notifications.scheduled.get('b').dueAt).toBe(START + 3 * HOUR);
      expect(shownIds()).toEqual([]);
    });

    test('is the soonest 64, and the rest follow as those fire', async () => {
      const many = Array.from({ length: 70 }, (_, n) =>
        reminder(`r${70 - n}`, 70 - n),
      );
      await gateway.schedule(many);
      expect(scheduledIds()).toHaveLength(64);
      expect(scheduledIds()).not.toContain('r65');
      reach(1);
      await gateway.schedule(many);
      expect(scheduledIds()).toContain('r65');
    });

    test('needs no exact alarm', async () => {
      const { AlarmType } = require('@notifee/react-native');
      await gateway.schedule([reminder('a', 1)]);
      expect(notifications.scheduled.get('a').alarmManager).toEqual({
        type: AlarmType.SET_AND_ALLOW_WHILE_IDLE,
      });
    });

    test('stands after a restart until a new list comes', async () => {
      await gateway.schedule([reminder('a', 1)]);
      await start();
      await gateway.setPrefs(true, false);
      expect(scheduledIds()).toEqual(['a']);
    });

    test('is set again if the system lost it', async () => {
      await gateway.schedule([reminder('a', 1)]);
      notifications.scheduled.clear();
      await gateway.schedule([reminder('a', 1)]);
      expect(scheduledIds()).toEqual(['a']);
    });

    test('goes on opting out, and returns on opting in', async () => {
      await gateway.schedule([reminder('a', 1)]);
      await gateway.setPrefs(false, true);
      expect(scheduledIds()).toEqual([]);
      await gateway.setPrefs(true, true);
      expect(scheduledIds()).toEqual(['a']);
    });

    test('waits for permission', async () => {
      notifications.permission = 'undecided';
      await gateway.schedule([reminder('a', 1)]);
      expect(scheduledIds()).toEqual([]);
      expect(await gateway.requestPermission()).toBe('granted');
      expect(scheduledIds()).toEqual(['a']);
    });
  });

  test('preferences silence reminders and updates, never a cancellation', async () => {
    await gateway.setPrefs(false, false);
    for (const kind of ['reminder', 'update', 'cancelled']) {
      await gateway.show(notice(kind, kind));
    }
    expect(shownIds()).toEqual(['cancelled']);
  });

  test('signing out leaves nothing scheduled, on display or stored', async () => {
    await gateway.schedule([reminder('a', 1)]);
    await gateway.show(notice('b', 'update'));
    await gateway.registerDevice(null);
    await gateway.show(notice('late', 'update'));
    await gateway.schedule([reminder('late', 1)]);
    expect(scheduledIds()).toEqual([]);
    expect(notifications.tray.size).toBe(0);
    expect(asyncStorage.items.size).toBe(0);
  });

  test("another account gets none of the first one's reminders, and its own copy", async () => {
    await gateway.schedule([reminder('a', 1)]);
    await gateway.show(notice('b'));
    await start('bob');
    await gateway.show(notice('b'));
    expect(scheduledIds()).toEqual([]);
    expect(shownIds()).toEqual(['b', 'b']);
  });

  test('a damaged ledger is replaced', async () => {
    asyncStorage.items.set('notifications.v1', '{"account":');
    await start();
    await gateway.show(notice('a'));
    expect(shownIds()).toEqual(['a']);
  });

  test("users' text is shown as typed", async () => {
    await gateway.show({
      id: 'a',
      kind: 'update',
      title: '<b>Hills</b>',
      body: 'Tea & cake\n<3',
    });
    expect(notifications.shown[0]).toMatchObject(
      os === 'android'
        ? { title: '&lt;b&gt;Hills&lt;/b&gt;', body: 'Tea &amp; cake<br>&lt;3' }
        : { title: '<b>Hills</b>', body: 'Tea & cake\n<3' },
    );
  });

  test('a tap reaches the handler until it unsubscribes', async () => {
    const handler = jest.fn();
    const stop = gateway.onMessage(handler);
    await gateway.show({ ...notice('a'), sessionId: 's1' });
    await gateway.show(notice('b'));
    await notifications.tap('a');
    stop();
    await notifications.tap('b');
    expect(handler.mock.calls).toEqual([[{ id: 'a', sessionId: 's1' }]]);
  });

  test('the tap that launches the app waits for a handler, and comes once', async () => {
    await gateway.schedule([reminder('a', 1)]);
    reach(1);
    await notifications.tap('a');
    await start();
    require('@/device/push').listenForNotificationTaps();
    await settle();

    const handler = jest.fn();
    gateway.onMessage(handler);
    gateway.onMessage(handler);
    expect(handler.mock.calls).toEqual([[{ id: 'a', sessionId: 'session-a' }]]);
  });

  test('a refusal counts as denied only once the runner was asked', async () => {
    // Android has no "not asked yet" of its own.
    notifications.permission = os === 'android' ? 'denied' : 'undecided';
    notifications.answer = 'denied';
    expect(await gateway.permission()).toBe('undecided');
    expect(await gateway.requestPermission()).toBe('denied');
    await start();
    expect(await gateway.permission()).toBe('denied');
  });
});
