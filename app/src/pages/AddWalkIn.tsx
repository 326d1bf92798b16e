import type { Person } from '@running-club/core';
import { useMemo, useState } from 'react';

import { ListRow } from '@/components/ListRow';
import { BackHeader, Page } from '@/components/Page';
import { CardList } from '@/components/PageList';
import { SearchBox } from '@/components/SearchBox';
import { Empty, LoadState } from '@/components/States';
import { useAction } from '@/hooks/useAction';
import { useRemote } from '@/hooks/useRemote';
import { mark, walkInCandidates } from '@/stores/attendance';
import type { PageProps } from '@/type/routes';
import { tell } from '@/utils/toast';

export function AddWalkIn({ route, navigation }: PageProps<'AddWalkIn'>) {
  const { sessionId } = route.params;
  const [name, setName] = useState('');
  const [pickedId, setPickedId] = useState<string>();
  const query = useMemo(() => ({ sessionId, name }), [sessionId, name]);
  const candidates = useRemote(walkInCandidates, query);

  const adding = useAction(async ({ userId, displayName }: Person) => {
    setPickedId(userId);
    await mark(sessionId, userId, 'walk_in');
    tell(`${displayName} is in as a walk-in.`);
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });

  return (
    <Page>
      <BackHeader title="Add a walk-in" />
      <CardList
        items={candidates.data ?? []}
        keyOf={person => person.userId}
        renderItem={person => (
          <ListRow
            title={person.displayName}
            busy={adding.busy && person.userId === pickedId}
            onPress={() => adding.run(person)}
          />
        )}
        header={
          <>
            <SearchBox
              label="Search members by name"
              value={name}
              onChange={setName}
            />
            <LoadState of={candidates} />
          </>
        }
        footer={
          candidates.data?.length === 0 && (
            <Empty
              title="No member matches"
              hint="Runners already on the list aren't shown here."
            />
          )
        }
      />
    </Page>
  );
}
