import type { Session } from '@running-club/core';

import { ClockIcon, MapPinIcon, RepeatIcon, type Icon } from '@/assets/icons';
import { useClubTime } from '@/hooks/useNow';
import { palette } from '@/style/palette';
import { whenOf } from '@/utils/sessionWords';

import { Column, Fill, Row } from '../Stack';
import { Heading, Text } from '../Text';

function Fact(props: { icon: Icon; text: string; detail?: string }) {
  return (
    <Row gap={12}>
      <props.icon size={20} color={palette.secondary} />
      <Fill>
        <Text>{props.text}</Text>
        {!!props.detail && (
          <Text selectable variant="small" tone="soft">
            {props.detail}
          </Text>
        )}
      </Fill>
    </Row>
  );
}

export function SessionFacts({ session }: { session: Session }) {
  const { zoneNote } = useClubTime();
  return (
    <Column gap={12}>
      <Heading variant="figure">{session.title}</Heading>
      <Fact
        icon={ClockIcon}
        text={`${whenOf(session)} · ${session.durationMin} min`}
        detail={zoneNote}
      />
      <Fact
        icon={MapPinIcon}
        text={session.siteName}
        detail={session.meetingPlace}
      />
      {session.seriesId && (
        <Fact icon={RepeatIcon} text="Part of a weekly series" />
      )}
    </Column>
  );
}
