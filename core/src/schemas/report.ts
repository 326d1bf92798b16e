import * as z from 'zod';

import { day } from './fields';

export const DEFAULT_REPORT_DAYS = 28;
export const MAX_REPORT_DAYS = 731;

export const reportRangeSchema = z.object({
  from: day.optional(),
  to: day.optional(),
});
export type ReportRange = z.infer<typeof reportRangeSchema>;

const turnoutSchema = z.object({
  attendance: z.number(),
  /** 0 to 1; null with nothing to divide by. */
  conversionRate: z.number().nullable(),
});

export const reportSchema = turnoutSchema.extend({
  from: z.string(),
  to: z.string(),
  /** Every week that the range touches, oldest first; `weekStart` is its Monday. */
  weeks: z.array(z.object({ weekStart: z.string(), attendance: z.number() })),
  /** Every site of the club, best first. */
  sites: z.array(
    turnoutSchema.extend({
      siteId: z.string(),
      name: z.string(),
      rank: z.number(),
      sessionsNextWeek: z.number(),
      /** Null means "Not enough data". */
      projection: z.number().nullable(),
    }),
  ),
});
export type Report = z.infer<typeof reportSchema>;
