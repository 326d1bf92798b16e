/* eslint-env jest */
import { ok } from '../../../server/test/club';
import { eventually, fill, screen, seeNo, tap, within } from './screen';

export async function submitRace(name, time) {
  await tap('Add race');
  await fill({ 'Race name': name, 'Official time': time });
  await tap('Save');
}

export async function logRace(name, time) {
  await submitRace(name, time);
  await seeNo('Race name');
}

/** Waits until the row of this race prints each of `texts`. */
export const expectRow = (name, ...texts) =>
  eventually(() => {
    const row = within(screen().queryByRole('button', { name }));
    expect(texts.filter(text => !row.queryByText(text))).toEqual([]);
  });

export async function editRace(name, fields) {
  await tap(name);
  await tap('Edit');
  await fill(fields);
  await tap('Save');
  await seeNo('Edit race');
  await tap('Back');
}

export async function deleteRace(name) {
  await tap(name);
  await tap('Delete');
  await tap('Delete race');
  await seeNo(name);
}

export const racesOf = runner => ok(runner.get('/races'));

export const expectOnServer = (runner, races) =>
  eventually(async () => expect(await racesOf(runner)).toMatchObject(races));
