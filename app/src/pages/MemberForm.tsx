import { memberChangeSchema, type Member } from '@running-club/core';

import { Button } from '@/components/Button';
import { ChoiceField, namedOptions } from '@/components/form/ChoiceField';
import { FormSheet } from '@/components/form/FormSheet';
import { SwitchField } from '@/components/form/SwitchField';
import { Text } from '@/components/Text';
import { useAction } from '@/hooks/useAction';
import { useGroupOptions } from '@/hooks/useGroupOptions';
import { useManagedSites } from '@/hooks/useManagedSites';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { isAdmin } from '@/stores/account';
import { changeMember, issueResetCode, removeMember } from '@/stores/club';
import { ask, confirmLoss } from '@/stores/question';
import type { PageProps } from '@/type/routes';
import { dayAndTime } from '@/utils/dates';

async function showResetCode({ id, displayName }: Member) {
  const { code, expiresAt } = await issueResetCode(id);
  void ask({
    title: code,
    message: `Give this to ${displayName} only. It works once, under "Forgot your password?", until ${dayAndTime(expiresAt)}.`,
    answers: [],
    dismiss: 'Done',
  });
}

export function MemberForm({ route }: PageProps<'MemberForm'>) {
  const { member } = route.params;
  const { id, displayName, groupId, managedSiteIds } = member;
  const groups = useGroupOptions();
  const sites = namedOptions(useManagedSites());
  const form = useSchemaForm({
    schema: memberChangeSchema,
    initial: { groupId, managedSiteIds, isAdmin: isAdmin(member) },
    save: change => changeMember(id, change),
  });
  const resetting = useAction(showResetCode);
  const removing = useAction(async () => {
    const agreed = await confirmLoss({
      title: `Remove ${displayName}?`,
      message:
        'Their upcoming seats are freed. Change the join code too, or they can join again.',
      action: 'Remove',
    });
    if (agreed) {
      await removeMember(id);
      form.finish();
    }
  });

  return (
    <FormSheet title={displayName} form={form}>
      <Text selectable tone="soft">
        {member.email}
      </Text>
      <ChoiceField
        control={form.control}
        name="groupId"
        label="Group"
        options={groups}
      />
      {sites.length > 0 && (
        <ChoiceField
          control={form.control}
          name="managedSiteIds"
          label="Manages"
          options={sites}
        />
      )}
      <SwitchField
        control={form.control}
        name="isAdmin"
        label="Admin"
        hint="Runs the club and reads its reports"
      />
      <Button
        block
        label="Issue a password reset code"
        busy={resetting.busy}
        onPress={() => resetting.run(member)}
      />
      <Button
        block
        look="danger"
        label="Remove from the club"
        busy={removing.busy}
        onPress={() => removing.run()}
      />
    </FormSheet>
  );
}
