/* eslint-env jest */
import { ok } from '../../../server/test/club';
import { eventually, fill, seeNo, tap } from './screen';

export async function submitRace(name, time) {
  await tap('Add race');
  await fill({ 'Race name': name, 'Official time': time });
  await tap('Save');
}

export async function logRace(name, time) {
  await submitRace(name, time);
  await seeNo('Race name');
}

const openRace = name => tap(new RegExp(`^${name},`));

export async function editRace(name, fields) {
  await openRace(name);
  await tap('Edit');
  await fill(fields);
  await tap('Save');
  await seeNo('Edit race');
  await tap('Back');
}

export async function deleteRace(name) {
  await openRace(name);
  await tap('Delete');
  await tap('Delete race');
  await seeNo(name);
}

export const racesOf = runner => ok(runner.get('/races'));

export const expectOnServer = (runner, races) =>
  eventually(async () => expect(await racesOf(runner)).toMatchObject(races));
