import type { Db, SessionRow } from '../db/schema';
import type { Message } from '../notices/send';

const dayFormat = new Intl.DateTimeFormat('en-GB', {
  weekday: 'short',
  day: 'numeric',
  month: 'short',
  timeZone: 'UTC',
});

/** "Tue 23 Mar at 18:30, Riverside", on the club's clock. */
async function whenAndWhere(db: Db, session: SessionRow): Promise<string> {
  const site = await db
    .selectFrom('sites')
    .select('name')
    .where('id', '=', session.siteId)
    .executeTakeFirstOrThrow();
  const day = dayFormat.format(new Date(session.date)).replace(',', '');
  return `${day} at ${session.startTime}, ${site.name}`;
}

const WORDING = {
  cancelled: {
    heading: 'Cancelled',
    advice: 'This session will not take place.',
  },
  promoted: {
    heading: "You're in",
    advice:
      "A seat came free and it's yours. Can't come? Cancel to pass it on.",
  },
  seat_open: {
    heading: 'A seat is free',
    advice: 'It goes to whoever signs up first.',
  },
};

export async function sessionMessage(
  db: Db,
  kind: keyof typeof WORDING,
  session: SessionRow,
): Promise<Message> {
  const { heading, advice } = WORDING[kind];
  return {
    kind,
    sessionId: session.id,
    title: `${heading}: ${session.title}`,
    body: `${await whenAndWhere(db, session)}. ${advice}`,
  };
}

export async function changeMessage(
  db: Db,
  before: SessionRow,
  after: SessionRow,
): Promise<Message> {
  const length =
    before.durationMin === after.durationMin
      ? ''
      : `, for ${after.durationMin} minutes`;
  const [was, now] = [
    await whenAndWhere(db, before),
    await whenAndWhere(db, after),
  ];
  return {
    kind: 'changed',
    sessionId: after.id,
    title: `Changed: ${after.title}`,
    body: `Now ${now}${length}.${was === now ? '' : ` It was ${was}.`}`,
  };
}
