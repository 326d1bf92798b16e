import { appState, brightness, resetPhone } from '../fakes';
import { runOn, settle } from './phone';

async function level() {
  await settle();
  return brightness.level;
}

describe.each([
  ['ios', 0.4],
  ['android', -1],
])('on %s', (os, restored) => {
  let hold;

  beforeEach(() => {
    resetPhone();
    runOn(os);
    hold = require('@/device/brightness').holdFullBrightness;
  });

  test('the screen is at its brightest until the last hold is released', async () => {
    const [first, second] = [hold(), hold()];
    expect(await level()).toBe(1);
    first();
    expect(await level()).toBe(1);
    second();
    expect(await level()).toBe(restored);
  });

  test('it is restored in the background and raised again in front', async () => {
    hold();
    await settle();
    appState.set('inactive');
    expect(await level()).toBe(restored);
    appState.set('active');
    expect(await level()).toBe(1);
  });

  test('a hold released at once leaves the screen alone', async () => {
    hold()();
    appState.set('active');
    expect(await level()).toBe(0.4);
  });
});
