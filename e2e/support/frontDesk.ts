import type { ServiceRequest, Visitor } from '@/api/generated';

import type { Account } from './Account';
import type { Team } from './Team';

export const getTimeMinutesAgo = (minuteCount: number) =>
  new Date(Date.now() - minuteCount * 60_000).toISOString();

export function createVisitor(team: Team, name: string, fields: object = {}): Promise<Visitor> {
  return team.staff.post('/visitors', {
    centreId: team.centre.id,
    name: team.formatName(name),
    timeIn: getTimeMinutesAgo(40),
    ...fields,
  });
}

export function createServiceRequest(
  team: Team,
  author: Account,
  fields: object = {},
): Promise<ServiceRequest> {
  return author.post('/service-requests', {
    centreId: team.centre.id,
    requester: team.formatName('Priya Iyer'),
    category: 'catering',
    description: 'Tea and biscuits for 8 in the board room at 3 pm',
    createdAt: getTimeMinutesAgo(30),
    ...fields,
  });
}
