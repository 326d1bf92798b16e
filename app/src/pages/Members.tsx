import { useState } from 'react';

import { ListRow } from '@/components/ListRow';
import { BackHeader, Page } from '@/components/Page';
import { CardList } from '@/components/PageList';
import { SearchBox } from '@/components/SearchBox';
import { Empty, LoadState } from '@/components/States';
import { useRemote } from '@/hooks/useRemote';
import { members } from '@/stores/club';
import type { PageProps } from '@/type/routes';
import { roleName } from '@/utils/roles';
import { matching } from '@/utils/search';

export function Members({ navigation }: PageProps<'Members'>) {
  const loaded = useRemote(members);
  const [search, setSearch] = useState('');
  const found = matching(
    loaded.data ?? [],
    search,
    member => `${member.displayName}|${member.email}`,
  );

  return (
    <Page>
      <BackHeader title="Members" />
      <CardList
        items={found}
        keyOf={member => member.id}
        renderItem={member => (
          <ListRow
            title={member.displayName}
            detail={`${roleName(member)} · ${member.email}`}
            onPress={() => navigation.navigate('MemberForm', { member })}
          />
        )}
        onRefresh={loaded.refresh}
        header={
          <>
            <SearchBox
              label="Search by name or e-mail"
              value={search}
              onChange={setSearch}
            />
            <LoadState of={loaded} />
          </>
        }
        footer={
          loaded.data &&
          found.length === 0 && (
            <Empty title="No member matches" hint="Try part of their name." />
          )
        }
      />
    </Page>
  );
}
