import { countOf, type Club } from '@running-club/core';

import { PlusIcon, ShareIcon } from '@/assets/icons';
import { Button } from '@/components/Button';
import { ListRow, RowCard } from '@/components/ListRow';
import { SubPage } from '@/components/Page';
import { Card, Row } from '@/components/Stack';
import { LoadState } from '@/components/States';
import { Heading, Text } from '@/components/Text';
import { useAction } from '@/hooks/useAction';
import { useRemote } from '@/hooks/useRemote';
import { useTextSharing } from '@/hooks/useSharing';
import { changeJoinCode, club } from '@/stores/club';
import { confirmLoss } from '@/stores/question';
import { useServer } from '@/stores/server';
import type { PageProps } from '@/type/routes';

async function askThenChangeCode() {
  const agreed = await confirmLoss({
    title: 'Change the join code?',
    message: 'The current one stops working. Members stay in the club.',
    action: 'Change it',
  });
  if (agreed) {
    await changeJoinCode();
  }
}

function JoinCode({ name, joinCode }: Club) {
  const address = useServer(state => state.address);
  const share = useTextSharing();
  const changing = useAction(askThenChangeCode);
  const invitation = `Join ${name} on Running Club at ${address} with the code ${joinCode}`;
  return (
    <Card>
      <Heading>Join code</Heading>
      <Text selectable variant="title">
        {joinCode}
      </Text>
      <Row wrap>
        <Button
          grow
          icon={ShareIcon}
          label="Invite runners"
          onPress={() => share(invitation)}
        />
        <Button
          grow
          label="Change code"
          busy={changing.busy}
          onPress={() => changing.run()}
        />
      </Row>
    </Card>
  );
}

function ListHeading(props: { title: string; action: string; onAdd(): void }) {
  return (
    <Row wrap spread>
      <Heading>{props.title}</Heading>
      <Button icon={PlusIcon} label={props.action} onPress={props.onAdd} />
    </Row>
  );
}

export function ClubAdmin({
  navigation: { navigate },
}: PageProps<'ClubAdmin'>) {
  const loaded = useRemote(club);
  const { data } = loaded;

  return (
    <SubPage title="Club settings" onRefresh={loaded.refresh}>
      <LoadState of={loaded} />
      {data && (
        <>
          <JoinCode {...data} />
          <RowCard>
            <ListRow
              title="Members"
              detail="Roles, groups and forgotten passwords"
              onPress={() => navigate('Members')}
            />
          </RowCard>
          <ListHeading
            title="Sites"
            action="Add site"
            onAdd={() => navigate('SiteForm', {})}
          />
          {data.sites.length === 0 && (
            <Text>
              A site is a place where the club trains. Sessions need one.
            </Text>
          )}
          <RowCard>
            {data.sites.map(site => (
              <ListRow
                key={site.id}
                title={site.name}
                detail={countOf(site.managerIds.length, 'manager')}
                onPress={() => navigate('SiteForm', { site })}
              />
            ))}
          </RowCard>
          <ListHeading
            title="Groups"
            action="Add group"
            onAdd={() => navigate('GroupForm', {})}
          />
          {data.groups.length === 0 && (
            <Text>Runners in one group can compare their public times.</Text>
          )}
          <RowCard>
            {data.groups.map(group => (
              <ListRow
                key={group.id}
                title={group.name}
                onPress={() => navigate('GroupForm', { group })}
              />
            ))}
          </RowCard>
        </>
      )}
    </SubPage>
  );
}
