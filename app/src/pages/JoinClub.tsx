import { joinSchema } from '@running-club/core';

import { Button } from '@/components/Button';
import { keyboards, TextField } from '@/components/form/TextField';
import { Welcome } from '@/components/Welcome';
import { useAction } from '@/hooks/useAction';
import { useLeaving } from '@/hooks/useLeaving';
import { useRemote } from '@/hooks/useRemote';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { joinClub, me } from '@/stores/account';
import { exportRaces } from '@/stores/raceFiles';
import type { PageProps } from '@/type/routes';

export function JoinClub({ navigation }: PageProps<'JoinClub'>) {
  const account = useRemote(me).data;
  const { signOut, requestDeletion } = useLeaving();
  const exporting = useAction(exportRaces);
  // A name is given on joining, so only a former member has one here.
  const wasMember = !!account?.displayName;
  const form = useSchemaForm({
    schema: joinSchema,
    initial: { displayName: account?.displayName ?? '', joinCode: '' },
    save: joinClub,
  });

  return (
    <Welcome
      title="Find your club"
      caption="One code and you're in"
      form={form}
      action="Join the club"
      links={
        <>
          <Button
            look="link"
            label="I'm setting up a new club"
            onPress={() => navigation.navigate('FoundClub')}
          />
          {wasMember && (
            <Button
              look="link"
              label="Export my races"
              busy={exporting.busy}
              onPress={() => exporting.run()}
            />
          )}
          <Button look="link" label="Sign out" {...signOut} />
          <Button
            look="link"
            label="Request data deletion"
            {...requestDeletion}
          />
        </>
      }>
      <TextField
        control={form.control}
        name="displayName"
        label="Your name"
        hint="Your managers and your group see it."
        {...keyboards.name}
      />
      <TextField
        control={form.control}
        name="joinCode"
        label="Join code"
        hint="8 characters, from your club's organiser."
        onSubmitEditing={form.submit}
        {...keyboards.code}
      />
    </Welcome>
  );
}
