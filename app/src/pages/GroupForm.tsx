import { groupFieldsSchema, type Group } from '@running-club/core';

import { Button } from '@/components/Button';
import { FormSheet } from '@/components/form/FormSheet';
import { TextField } from '@/components/form/TextField';
import { useAction } from '@/hooks/useAction';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { removeGroup, saveGroup } from '@/stores/club';
import { confirmLoss } from '@/stores/question';
import type { PageProps } from '@/type/routes';

export function GroupForm({ route }: PageProps<'GroupForm'>) {
  const { group } = route.params;
  const form = useSchemaForm({
    schema: groupFieldsSchema,
    initial: { name: group?.name ?? '' },
    save: fields => saveGroup(group?.id, fields),
  });
  const removing = useAction(async ({ id, name }: Group) => {
    const agreed = await confirmLoss({
      title: `Delete ${name}?`,
      message:
        'Its runners keep their races, and have no group until they pick one.',
      action: 'Delete it',
    });
    if (agreed) {
      await removeGroup(id);
      form.finish();
    }
  });

  return (
    <FormSheet title={group ? 'Edit group' : 'Add group'} form={form}>
      <TextField
        control={form.control}
        name="name"
        label="Group name"
        autoCapitalize="words"
      />
      {group && (
        <Button
          block
          look="danger"
          label="Delete group"
          busy={removing.busy}
          onPress={() => removing.run(group)}
        />
      )}
    </FormSheet>
  );
}
