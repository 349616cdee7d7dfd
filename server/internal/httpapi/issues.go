package httpapi

import (
	"context"

	"walkround/server/api"
)

func (h *Handlers) ListIssues(ctx context.Context, request api.ListIssuesRequestObject) (api.ListIssuesResponseObject, error) {
	ctx, actor := getCaller(ctx)
	list, err := h.Issues.ListIssues(ctx, actor, request.Params)
	return api.ListIssues200JSONResponse(list), err
}

func (h *Handlers) CreateIssue(ctx context.Context, request api.CreateIssueRequestObject) (api.CreateIssueResponseObject, error) {
	ctx, actor := getCaller(ctx)
	issue, err := h.Issues.CreateIssue(ctx, actor, *request.Body)
	return api.CreateIssue200JSONResponse(issue), err
}

func (h *Handlers) GetIssue(ctx context.Context, request api.GetIssueRequestObject) (api.GetIssueResponseObject, error) {
	ctx, actor := getCaller(ctx)
	issue, err := h.Issues.GetIssue(ctx, actor, request.ID)
	return api.GetIssue200JSONResponse(issue), err
}

func (h *Handlers) TransitionIssue(ctx context.Context, request api.TransitionIssueRequestObject) (api.TransitionIssueResponseObject, error) {
	ctx, actor := getCaller(ctx)
	issue, err := h.Issues.TransitionIssue(ctx, actor, request.ID, *request.Body)
	return api.TransitionIssue200JSONResponse(issue), err
}

func (h *Handlers) AssignIssue(ctx context.Context, request api.AssignIssueRequestObject) (api.AssignIssueResponseObject, error) {
	ctx, actor := getCaller(ctx)
	issue, err := h.Issues.AssignIssue(ctx, actor, request.ID, *request.Body)
	return api.AssignIssue200JSONResponse(issue), err
}

func (h *Handlers) AddIssueUpdate(ctx context.Context, request api.AddIssueUpdateRequestObject) (api.AddIssueUpdateResponseObject, error) {
	ctx, actor := getCaller(ctx)
	issue, err := h.Issues.AddIssueUpdate(ctx, actor, request.ID, *request.Body)
	return api.AddIssueUpdate200JSONResponse(issue), err
}
