import { clubSchema } from '@running-club/core';

import { clubApi } from '@/api/club';

import { me } from './account';
import { createRemote } from './remote';

export const club = createRemote({
  load: clubApi.club,
  cache: { name: 'club', schema: clubSchema },
});

export const members = createRemote({ load: clubApi.members });

export const report = createRemote({ load: clubApi.report });

/** Sites, groups and roles show in all three, so a change reloads them together. */
function thenReload<Args extends unknown[]>(
  change: (...args: Args) => Promise<unknown>,
) {
  return async (...args: Args) => {
    await change(...args);
    await Promise.all([club.refresh(), members.refresh(), me.refresh()]);
  };
}

export const saveSite = thenReload(clubApi.saveSite);
export const saveGroup = thenReload(clubApi.saveGroup);
export const removeGroup = thenReload(clubApi.removeGroup);
export const changeMember = thenReload(clubApi.changeMember);
export const removeMember = thenReload(clubApi.removeMember);

export async function changeJoinCode() {
  club.put(undefined, await clubApi.changeJoinCode());
}

export const { issueResetCode } = clubApi;
