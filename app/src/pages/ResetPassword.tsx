import { passwordResetSchema } from '@running-club/core';

import { FormSheet } from '@/components/form/FormSheet';
import { keyboards, TextField } from '@/components/form/TextField';
import { Text } from '@/components/Text';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { resetPassword } from '@/stores/signIn';

export function ResetPassword() {
  const { control, ...form } = useSchemaForm({
    schema: passwordResetSchema,
    initial: { email: '', code: '', password: '' },
    save: resetPassword,
  });

  return (
    <FormSheet title="Reset your password" form={form}>
      <Text>
        Ask one of your club's admins for a reset code. It works once.
      </Text>
      <TextField
        control={control}
        name="email"
        label="E-mail"
        {...keyboards.email}
      />
      <TextField
        control={control}
        name="code"
        label="Reset code"
        {...keyboards.code}
      />
      <TextField
        control={control}
        name="password"
        label="New password"
        {...keyboards.newPassword}
      />
    </FormSheet>
  );
}
