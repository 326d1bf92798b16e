import dayjs from 'dayjs';
import { useState } from 'react';

import { useIsCramped } from '@/hooks/useIsCramped';
import { monthOf, phoneToday } from '@/utils/dates';

import { Chips } from '../Chips';
import { Popup } from '../Popup';
import { MonthCalendar } from './MonthCalendar';

export interface DayLimits {
  min?: string;
  max?: string;
}

interface Props extends DayLimits {
  title: string;
  value: string;
  onPick(day: string): void;
  onDismiss(): void;
}

/** A long running life, and a season or two ahead. */
const YEARS_BACK = 59;
const YEARS_AHEAD = 2;

const MONTHS = Array.from({ length: 12 }, (_, index) => {
  const month = dayjs('2000-01-01').add(index, 'month');
  return { label: month.format('MMM'), value: month.format('MM') };
});

function yearsWithin({ min, max }: DayLimits) {
  const thisYear = parseInt(phoneToday(), 10);
  const last = max ? parseInt(max, 10) : thisYear + YEARS_AHEAD;
  const first = min ? parseInt(min, 10) : thisYear - YEARS_BACK;
  return Array.from({ length: last - first + 1 }, (_, back) => {
    const year = String(last - back);
    return { label: year, value: year };
  });
}

/** Year, month, day: any date is a few taps away. */
export function DatePicker({ title, value, min, max, ...on }: Props) {
  const [month, setMonth] = useState(monthOf(value || min || phoneToday()));
  const [step, setStep] = useState<'year' | 'month' | 'day'>('day');
  const year = month.slice(0, 4);
  const columns = useIsCramped() ? 3 : 4;

  return (
    <Popup
      title={step === 'month' ? year : title}
      dismiss="Close"
      onDismiss={on.onDismiss}>
      {step === 'year' && (
        <Chips
          label="Year"
          columns={columns}
          options={yearsWithin({ min, max })}
          isChosen={option => option === year}
          onPick={picked => {
            setMonth(picked + month.slice(4));
            setStep('month');
          }}
        />
      )}
      {step === 'month' && (
        <Chips
          label="Month"
          columns={columns}
          options={MONTHS}
          isChosen={option => month.endsWith(option)}
          onPick={picked => {
            setMonth(`${year}-${picked}`);
            setStep('day');
          }}
        />
      )}
      {step === 'day' && (
        <MonthCalendar
          month={month}
          onMonthChange={setMonth}
          onTitlePress={() => setStep('year')}
          onPick={on.onPick}
          marksOf={day => ({
            chosen: day === value,
            disabled: (!!min && day < min) || (!!max && day > max),
          })}
        />
      )}
    </Popup>
  );
}
