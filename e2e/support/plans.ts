import { randomUUID } from 'node:crypto';

import type { components } from '../../src/api/schema';
import { runSql } from './database';
import type { TestUser } from './users';

const DAY_MS = 86_400_000;

const LYON = { lat: 45.764, lng: 4.8357 };
export const LYON_RESIDENT = { ...LYON, home_city: 'Lyon' };

/** Stores a restaurant at `coordinates`, and returns its id. */
export async function createPlace(name: string, { lat, lng } = LYON): Promise<string> {
  const id = randomUUID();
  await runSql(
    `INSERT INTO places (id, source_id, name, search_name, category, lat, lng, mercator_y,
       address, website, phone, time_zone, country_code)
     VALUES ($1, gen_random_uuid(), $2, lower($2), 'restaurant', $3, $4,
       degrees(asinh(tand($3))), '12 Rue des Tables', 'https://nori.example', '04 65 71 00 12',
       'Europe/Paris', 'FR')`,
    [id, name, lat, lng],
  );
  return id;
}

export async function createWeeklyIdea(pair: [TestUser, TestUser], placeId: string): Promise<void> {
  await runSql(
    `INSERT INTO weekly_ideas (id, week_start, first_user_id, second_user_id, place_id, suggested_at)
     VALUES (gen_random_uuid(), current_date, $1, $2, $3, current_date + interval '2 days 18 hours')`,
    [...pair.map(({ id }) => id).sort(), placeId],
  );
}

export function createPlan(
  host: TestUser,
  fields: Partial<components['schemas']['PlanCreation']> = {},
) {
  return host.api.post('/api/v1/plans', {
    body: {
      clientId: randomUUID(),
      title: 'Dinner',
      venue: { name: 'Sam’s place', address: '3 Rue Papillon', timeZone: 'Europe/Paris' },
      startsAt: `${new Date(Date.now() + 2 * DAY_MS).toISOString().slice(0, 10)}T18:30:00Z`,
      inviteeIds: [],
      ...fields,
    },
  });
}

export async function createPlanLinkPath(host: TestUser, planId: string): Promise<string> {
  const { url } = await host.api.post('/api/v1/plans/{plan_id}/link', {
    path: { plan_id: planId },
  });
  return new URL(url).pathname;
}
