import { siteFieldsSchema } from '@running-club/core';
import { useState } from 'react';

import { ChoiceField } from '@/components/form/ChoiceField';
import { FormSheet } from '@/components/form/FormSheet';
import { TextField } from '@/components/form/TextField';
import { SearchBox } from '@/components/SearchBox';
import { LoadState } from '@/components/States';
import { useRemote } from '@/hooks/useRemote';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { members, saveSite } from '@/stores/club';
import type { PageProps } from '@/type/routes';
import { matching } from '@/utils/search';

const MOST_OFFERED = 8;

export function SiteForm({ route: { params } }: PageProps<'SiteForm'>) {
  const {
    id,
    name = '',
    meetingPlace = '',
    managerIds = [],
  } = params.site ?? {};
  const loaded = useRemote(members);
  const [search, setSearch] = useState('');
  const form = useSchemaForm({
    schema: siteFieldsSchema,
    initial: { name, meetingPlace, managerIds },
    save: fields => saveSite(id, fields),
  });

  const everyone = loaded.data ?? [];
  const chosenIds = form.watch('managerIds');
  const offered = new Set([
    ...everyone.filter(member => chosenIds?.includes(member.id)),
    ...matching(everyone, search, member => member.displayName).slice(
      0,
      MOST_OFFERED,
    ),
  ]);

  return (
    <FormSheet title={id ? 'Edit site' : 'Add site'} form={form}>
      <TextField
        control={form.control}
        name="name"
        label="Site name"
        autoCapitalize="words"
      />
      <TextField
        control={form.control}
        name="meetingPlace"
        label="Meeting place"
        hint="Runners see it on each session."
        placeholder="By the boathouse gate"
      />
      <ChoiceField
        control={form.control}
        name="managerIds"
        label="Managers"
        hint="They run this site's sessions. Admins always can."
        options={everyone
          .filter(member => offered.has(member))
          .map(member => ({ label: member.displayName, value: member.id }))}
      />
      {everyone.length > MOST_OFFERED && (
        <SearchBox
          label="Find another member"
          value={search}
          onChange={setSearch}
        />
      )}
      <LoadState of={loaded} />
    </FormSheet>
  );
}
