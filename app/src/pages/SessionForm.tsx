import {
  addDays,
  countOf,
  MAX_SERIES_WEEKS,
  OPEN_SERIES_WEEKS,
  weekdayOf,
  type Session,
} from '@running-club/core';
import { useEffect } from 'react';

import { ChoiceField, namedOptions } from '@/components/form/ChoiceField';
import { DateField } from '@/components/form/DateField';
import { FieldPair } from '@/components/form/Field';
import { FormSheet } from '@/components/form/FormSheet';
import { SwitchField } from '@/components/form/SwitchField';
import { keyboards, TextField } from '@/components/form/TextField';
import { useIsNarrow } from '@/hooks/useIsCramped';
import { useManagedSites } from '@/hooks/useManagedSites';
import { useNewId } from '@/hooks/useNewId';
import { useClubTime } from '@/hooks/useNow';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { changeSession, createSeries, createSession } from '@/stores/sessions';
import type { PageProps } from '@/type/routes';
import { WEEKDAYS } from '@/utils/dates';
import {
  changesTo,
  sessionFormSchema,
  sessionFormValues,
  type SessionFormOutput,
} from '@/utils/sessionForm';
import { askScope } from '@/utils/sessionQuestions';
import { tell } from '@/utils/toast';

const DAYS = WEEKDAYS.map((label, index) => ({ label, value: index + 1 }));

const ENDINGS = [
  { label: 'Keeps going', value: false },
  { label: 'Ends on a date', value: true },
];

async function create(id: string, form: SessionFormOutput) {
  const { repeats, weekdays, ends, lastDate, date, ...details } = form;
  if (!repeats) {
    return createSession({ id, date, ...details });
  }
  const { sessionCount } = await createSeries({
    id,
    weekdays,
    firstDate: date,
    lastDate: ends ? lastDate : null,
    ...details,
  });
  tell(`${countOf(sessionCount, 'session')} added.`);
}

async function change(session: Session, form: SessionFormOutput) {
  const changes = changesTo(session, form);
  if (Object.keys(changes).length === 0) {
    return true;
  }
  // A new date makes sense for one session only.
  const scope = changes.date ? 'this' : await askScope(session, 'Change');
  return scope ? changeSession(session.id, { ...changes, scope }) : false;
}

export function SessionForm({ route }: PageProps<'SessionForm'>) {
  const { session } = route.params;
  const sites = useManagedSites();
  const { today, zoneNote } = useClubTime();
  const narrow = useIsNarrow();
  const newId = useNewId();
  const onlySiteId = sites.length === 1 ? sites[0]?.id : undefined;

  const form = useSchemaForm({
    schema: sessionFormSchema,
    initial: sessionFormValues(
      session ?? { siteId: onlySiteId ?? '', date: route.params.date ?? today },
    ),
    save: output => (session ? change(session, output) : create(newId, output)),
    fieldNames: { startAt: 'startTime', firstDate: 'date' },
  });
  const { control, getValues, setValue } = form;
  const [date, repeats, ends] = form.watch(['date', 'repeats', 'ends']);

  useEffect(() => {
    if (repeats) {
      setValue('weekdays', [weekdayOf(getValues('date'))]);
    }
  }, [repeats, getValues, setValue]);

  return (
    <FormSheet title={session ? 'Edit session' : 'New session'} form={form}>
      <TextField
        control={control}
        name="title"
        label="Title"
        placeholder="Track intervals"
      />
      <ChoiceField
        control={control}
        name="siteId"
        label="Site"
        options={namedOptions(sites)}
      />
      <FieldPair>
        <DateField
          control={control}
          name="date"
          label={repeats ? 'First date' : 'Date'}
          hint={zoneNote}
          min={today}
          flex={3}
        />
        <TextField
          control={control}
          name="startTime"
          label="Start"
          hint="24-hour clock"
          flex={2}
          selectTextOnFocus
          {...keyboards.digits}
        />
      </FieldPair>
      <FieldPair>
        <TextField
          control={control}
          name="durationMin"
          label="Minutes"
          hint="15 to 240"
          flex={1}
          {...keyboards.digits}
        />
        <TextField
          control={control}
          name="capacity"
          label="Capacity"
          hint="1 to 500"
          flex={1}
          {...keyboards.digits}
        />
      </FieldPair>
      {!session && (
        <SwitchField
          control={control}
          name="repeats"
          label="Repeat every week"
        />
      )}
      {repeats && (
        <>
          <ChoiceField
            control={control}
            name="weekdays"
            label="On"
            options={DAYS}
            columns={narrow ? 4 : DAYS.length}
          />
          <ChoiceField
            control={control}
            name="ends"
            label="Until"
            hint={
              ends
                ? undefined
                : `The next ${OPEN_SERIES_WEEKS} weeks are always listed.`
            }
            options={ENDINGS}
          />
          {ends && (
            <DateField
              control={control}
              name="lastDate"
              label="Last date"
              min={date}
              max={addDays(today, MAX_SERIES_WEEKS * 7)}
            />
          )}
        </>
      )}
      <TextField
        control={control}
        name="notes"
        label="Notes"
        placeholder="Optional"
        multiline
      />
    </FormSheet>
  );
}
