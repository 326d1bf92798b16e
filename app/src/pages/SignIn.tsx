import { signInSchema, signUpSchema } from '@running-club/core';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { keyboards, TextField } from '@/components/form/TextField';
import { Text } from '@/components/Text';
import { Welcome } from '@/components/Welcome';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { CAN_CHOOSE_SERVER, useServer } from '@/stores/server';
import { signIn, signUp, useSignIn } from '@/stores/signIn';
import type { PageProps } from '@/type/routes';

export function SignIn({ navigation }: PageProps<'SignIn'>) {
  const [isNew, setIsNew] = useState(false);
  const address = useServer(state => state.address);
  const wasForcedOut = useSignIn(state => state.wasForcedOut);
  const chooseServer = () => navigation.navigate('ServerAddress');
  const form = useSchemaForm({
    schema: isNew ? signUpSchema : signInSchema,
    initial: { email: '', password: '' },
    save: async entered =>
      address ? (isNew ? signUp : signIn)(entered) : chooseServer(),
  });

  return (
    <Welcome
      title={isNew ? 'New here?' : 'On your marks'}
      caption="Every race, every training night"
      form={form}
      action={isNew ? 'Create account' : 'Sign in'}
      links={
        <>
          <Button
            look="link"
            label={isNew ? 'I already have an account' : 'Create an account'}
            onPress={() => setIsNew(!isNew)}
          />
          {!isNew && !!address && (
            <Button
              look="link"
              label="Forgot your password?"
              onPress={() => navigation.navigate('ResetPassword')}
            />
          )}
          {CAN_CHOOSE_SERVER && (
            <Button
              look="link"
              label={
                address ? `Server: ${address}` : "Enter your club's server"
              }
              onPress={chooseServer}
            />
          )}
        </>
      }>
      {wasForcedOut && (
        <Text role="alert">
          You were signed out. Any unsent races will go through when you sign in
          again.
        </Text>
      )}
      <TextField
        control={form.control}
        name="email"
        label="E-mail"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
        {...keyboards.email}
      />
      <TextField
        control={form.control}
        name="password"
        label="Password"
        onSubmitEditing={form.submit}
        {...(isNew ? keyboards.newPassword : keyboards.password)}
      />
    </Welcome>
  );
}
