import { passwordChangeSchema } from '@running-club/core';

import { FormSheet } from '@/components/form/FormSheet';
import { keyboards, TextField } from '@/components/form/TextField';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { changePassword } from '@/stores/account';
import { tell } from '@/utils/toast';

export function PasswordForm() {
  const form = useSchemaForm({
    schema: passwordChangeSchema,
    initial: { currentPassword: '', newPassword: '' },
    async save(change) {
      await changePassword(change);
      tell('Password changed. Your other devices are signed out.');
    },
  });

  return (
    <FormSheet title="Change password" form={form}>
      <TextField
        control={form.control}
        name="currentPassword"
        label="Current password"
        {...keyboards.password}
      />
      <TextField
        control={form.control}
        name="newPassword"
        label="New password"
        {...keyboards.newPassword}
      />
    </FormSheet>
  );
}
