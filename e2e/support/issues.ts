import type { Issue, IssueStatus } from '@/api/generated';

import type { Team } from './Team';

export function raiseIssue(team: Team, fields: object = {}, raiser = team.staff): Promise<Issue> {
  return raiser.post('/issues', {
    centreId: team.centre.id,
    area: 'washrooms',
    title: team.formatName('Leak under the left basin'),
    raisedAt: new Date().toISOString(),
    ...fields,
  });
}

/** Takes `issue` through `statuses` in order, as the manager. */
export async function setIssueStatus(
  team: Team,
  issue: Issue,
  ...statuses: IssueStatus[]
): Promise<Issue> {
  let currentIssue = issue;
  for (const toStatus of statuses) {
    currentIssue = await team.manager.post(`/issues/${issue.id}/transitions`, {
      fromStatus: currentIssue.status,
      toStatus,
      resolutionNote:
        toStatus === 'resolved' ? 'Replaced the washer and dried the floor.' : undefined,
    });
  }
  return currentIssue;
}
