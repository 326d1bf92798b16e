import {
  countOf,
  MAX_UPDATE_BODY,
  MAX_UPDATE_TITLE,
  newUpdateSchema,
} from '@running-club/core';

import { ChoiceField, namedOptions } from '@/components/form/ChoiceField';
import { FormSheet } from '@/components/form/FormSheet';
import { TextField } from '@/components/form/TextField';
import { useManagedSites } from '@/hooks/useManagedSites';
import { useNewId } from '@/hooks/useNewId';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { isAdmin, useMember } from '@/stores/account';
import { sendUpdate } from '@/stores/notices';
import { tell } from '@/utils/toast';

const WHOLE_CLUB = { label: 'The whole club', value: null };

export function UpdateForm() {
  const sites = namedOptions(useManagedSites());
  const audiences = isAdmin(useMember()) ? [WHOLE_CLUB, ...sites] : sites;
  const form = useSchemaForm({
    schema: newUpdateSchema,
    initial: {
      id: useNewId(),
      title: '',
      body: '',
      siteId: audiences[0]?.value,
    },
    async save(update) {
      const { recipients } = await sendUpdate(update);
      tell(`Sent to ${countOf(recipients, 'member')}.`);
    },
  });
  const [title, body, siteId] = form.watch(['title', 'body', 'siteId']);

  return (
    <FormSheet title="Send an update" form={form} action="Send">
      <ChoiceField
        control={form.control}
        name="siteId"
        label="To"
        hint={
          siteId
            ? 'Its managers, and runners of its sessions in the last 90 days or ahead.'
            : undefined
        }
        options={audiences}
      />
      <TextField
        control={form.control}
        name="title"
        label="Title"
        hint={`${title.length} of ${MAX_UPDATE_TITLE}`}
      />
      <TextField
        control={form.control}
        name="body"
        label="Message"
        hint={`${body.length} of ${MAX_UPDATE_BODY}`}
        multiline
      />
    </FormSheet>
  );
}
