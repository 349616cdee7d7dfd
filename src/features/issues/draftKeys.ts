export const newIssueDraftKey = 'raiseIssue';

export const getCorrectionDraftKey = (itemId: string) => `correctIssueWrite/${itemId}`;

export const getResolutionDraftKey = (issueId: string) => `resolveIssue/${issueId}`;

export const getUpdateDraftKey = (issueId: string) => `addIssueUpdate/${issueId}`;
