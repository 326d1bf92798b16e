import fc from 'fast-check';

import { createLocalGateway } from '@/device/notifications/localGateway';
import { notifier } from '@/device/notifications/notifier';

import { notifications } from '../fakes';
import { restoreDefaults } from '../fakes/lasting';

const HOUR = 3_600_000;
const REMINDERS = [1, 2, 3, 4].map(hours => ({
  id: `r${hours}`,
  dueAt: hours * HOUR,
  sessionId: 'session',
  title: 'Reminder',
  body: 'Soon.',
}));

const step = (name, value = fc.constant()) =>
  fc.tuple(fc.constant(name), value);
const history = fc.array(
  fc.oneof(
    step('schedule', fc.subarray(REMINDERS)),
    step('serverSends', fc.constantFrom(...REMINDERS)),
    step('setReminders', fc.boolean()),
    step('wait', fc.constantFrom(HOUR / 2, HOUR)),
    // Apart from waiting, because alarms can be late.
    step('alarmsFire'),
    step('restart'),
  ),
  { maxLength: 30, size: 'max' },
);

afterEach(() => jest.restoreAllMocks());

test('whatever the order of events, each id is shown exactly once', async () => {
  let now;
  jest.spyOn(Date, 'now').mockImplementation(() => now);

  const property = fc.asyncProperty(history, async steps => {
    restoreDefaults();
    now = 0;
    let gateway;
    const perform = {
      schedule: list => gateway.schedule(list),
      serverSends: reminder => gateway.show({ ...reminder, kind: 'reminder' }),
      setReminders: on => gateway.setPrefs(on, true),
      wait: time => (now += time),
      alarmsFire: () => notifications.fireDue(),
      restart() {
        gateway = createLocalGateway(notifier);
        return gateway.registerDevice('ann');
      },
    };

    for (const [name, value] of [
      ['restart'],
      ...steps,
      // In the end the server sends them all, and any alarm left over fires.
      ['setReminders', true],
      ...REMINDERS.map(reminder => ['serverSends', reminder]),
      ['wait', 5 * HOUR],
      ['alarmsFire'],
    ]) {
      await perform[name](value);
    }

    const shown = notifications.shown.map(({ id }) => id).sort();
    expect(shown).toEqual(REMINDERS.map(({ id }) => id));
  });

  await fc.assert(property, { seed: 20270106, numRuns: 500 });
}, 30_000);
