package httpapi

import (
	"context"

	"walkround/server/api"
)

func (h *Handlers) ListAssignments(ctx context.Context, request api.ListAssignmentsRequestObject) (api.ListAssignmentsResponseObject, error) {
	ctx, actor := getCaller(ctx)
	list, err := h.TaskSets.ListAssignments(ctx, actor, request.ID, request.Params)
	return api.ListAssignments200JSONResponse(list), err
}

func (h *Handlers) CreateAssignments(ctx context.Context, request api.CreateAssignmentsRequestObject) (api.CreateAssignmentsResponseObject, error) {
	ctx, actor := getCaller(ctx)
	list, err := h.TaskSets.CreateAssignments(ctx, actor, request.ID, *request.Body)
	return api.CreateAssignments200JSONResponse(list), err
}

func (h *Handlers) EndAssignment(ctx context.Context, request api.EndAssignmentRequestObject) (api.EndAssignmentResponseObject, error) {
	ctx, actor := getCaller(ctx)
	return api.EndAssignment204Response{}, h.TaskSets.EndAssignment(ctx, actor, request.ID)
}
