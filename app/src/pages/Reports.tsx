import { countOf, type Report, type ReportRange } from '@running-club/core';
import { useState } from 'react';

import { AttendanceChart } from '@/components/AttendanceChart';
import { DateInput } from '@/components/form/DateField';
import { FieldPair } from '@/components/form/Field';
import { ListRow, RowCard } from '@/components/ListRow';
import { Page, PageScroll, TabHeader } from '@/components/Page';
import { Card } from '@/components/Stack';
import { Empty, LoadState } from '@/components/States';
import { Heading, Text } from '@/components/Text';
import { useRemote } from '@/hooks/useRemote';
import { report } from '@/stores/club';

const percent = (rate: number | null) =>
  rate === null ? '—' : `${Math.round(rate * 100)}%`;

const Figure = ({ children }: { children: string | number }) => (
  <Text variant="figure">{children}</Text>
);

function Figures({ attendance, conversionRate, weeks, sites }: Report) {
  if (sites.length === 0) {
    return (
      <Empty
        title="Nothing to report yet"
        hint="Add a site and its sessions under Manage."
      />
    );
  }
  return (
    <>
      <RowCard>
        <ListRow
          title="Attendance"
          detail="Present and walk-ins"
          figure={<Figure>{attendance}</Figure>}
        />
        <ListRow
          title="Conversion"
          detail="Sign-ups who came"
          figure={<Figure>{percent(conversionRate)}</Figure>}
        />
      </RowCard>
      <Heading>Attendance by week</Heading>
      <Card>
        <AttendanceChart weeks={weeks} />
      </Card>
      <Heading>Site ranking</Heading>
      <RowCard>
        {sites.map(site => (
          <ListRow
            key={site.siteId}
            title={`${site.rank}. ${site.name}`}
            detail={`Conversion ${percent(site.conversionRate)}`}
            figure={<Figure>{site.attendance}</Figure>}
          />
        ))}
      </RowCard>
      <Heading>Expected next week</Heading>
      <RowCard>
        {sites.map(({ siteId, name, sessionsNextWeek, projection }) => (
          <ListRow
            key={siteId}
            title={name}
            detail={
              projection === null
                ? 'Not enough data'
                : countOf(sessionsNextWeek, 'session')
            }
            figure={<Figure>{projection ?? '—'}</Figure>}
          />
        ))}
      </RowCard>
    </>
  );
}

export function Reports() {
  // Empty asks for the server's default: the four weeks up to now.
  const [range, setRange] = useState<ReportRange>({});
  const loaded = useRemote(report, range);
  const { from = loaded.data?.from, to = loaded.data?.to } = range;

  return (
    <Page>
      <TabHeader title="Reports" />
      <PageScroll onRefresh={loaded.refresh}>
        <FieldPair>
          <DateInput
            label="From"
            flex={1}
            value={from ?? ''}
            max={to}
            onChange={day => setRange({ from: day, to })}
          />
          <DateInput
            label="To"
            flex={1}
            value={to ?? ''}
            min={from}
            onChange={day => setRange({ from, to: day })}
          />
        </FieldPair>
        <LoadState of={loaded} />
        {loaded.data && <Figures {...loaded.data} />}
      </PageScroll>
    </Page>
  );
}
