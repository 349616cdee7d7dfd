package httpapi

import (
	"context"

	"walkround/server/api"
)

func (h *Handlers) ListTaskSets(ctx context.Context, _ api.ListTaskSetsRequestObject) (api.ListTaskSetsResponseObject, error) {
	ctx, actor := getCaller(ctx)
	list, err := h.TaskSets.ListTaskSets(ctx, actor)
	return api.ListTaskSets200JSONResponse(list), err
}

func (h *Handlers) CreateTaskSet(ctx context.Context, request api.CreateTaskSetRequestObject) (api.CreateTaskSetResponseObject, error) {
	ctx, actor := getCaller(ctx)
	taskSet, err := h.TaskSets.CreateTaskSet(ctx, actor, *request.Body)
	return api.CreateTaskSet200JSONResponse(taskSet), err
}

func (h *Handlers) GetTaskSet(ctx context.Context, request api.GetTaskSetRequestObject) (api.GetTaskSetResponseObject, error) {
	ctx, actor := getCaller(ctx)
	taskSet, err := h.TaskSets.GetTaskSet(ctx, actor, request.ID)
	return api.GetTaskSet200JSONResponse(taskSet), err
}

func (h *Handlers) UpdateTaskSet(ctx context.Context, request api.UpdateTaskSetRequestObject) (api.UpdateTaskSetResponseObject, error) {
	ctx, actor := getCaller(ctx)
	taskSet, err := h.TaskSets.UpdateTaskSet(ctx, actor, request.ID, *request.Body)
	return api.UpdateTaskSet200JSONResponse(taskSet), err
}

func (h *Handlers) DeleteTaskSet(ctx context.Context, request api.DeleteTaskSetRequestObject) (api.DeleteTaskSetResponseObject, error) {
	ctx, actor := getCaller(ctx)
	return api.DeleteTaskSet204Response{}, h.TaskSets.DeleteTaskSet(ctx, actor, request.ID)
}
