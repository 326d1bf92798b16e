import { profileChangeSchema } from '@running-club/core';

import { ChoiceField } from '@/components/form/ChoiceField';
import { FormSheet } from '@/components/form/FormSheet';
import { keyboards, TextField } from '@/components/form/TextField';
import { useGroupOptions } from '@/hooks/useGroupOptions';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { changeProfile, useMember } from '@/stores/account';

export function ProfileForm() {
  const { displayName, groupId } = useMember();
  const groups = useGroupOptions();
  const form = useSchemaForm({
    schema: profileChangeSchema,
    initial: { displayName, groupId },
    save: changeProfile,
  });

  return (
    <FormSheet title="Name and group" form={form}>
      <TextField
        control={form.control}
        name="displayName"
        label="Your name"
        {...keyboards.name}
      />
      <ChoiceField
        control={form.control}
        name="groupId"
        label="Group"
        hint={
          groups.length > 1
            ? "Its runners see each other's public times."
            : 'Your club has no groups yet. An admin can add them.'
        }
        options={groups}
      />
    </FormSheet>
  );
}
