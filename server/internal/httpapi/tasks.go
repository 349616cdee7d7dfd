package httpapi

import (
	"context"

	"walkround/server/api"
)

func (h *Handlers) GetChecklist(ctx context.Context, _ api.GetChecklistRequestObject) (api.GetChecklistResponseObject, error) {
	ctx, actor := getCaller(ctx)
	checklist, err := h.Tasks.GetChecklist(ctx, actor)
	return api.GetChecklist200JSONResponse(checklist), err
}

func (h *Handlers) GetTask(ctx context.Context, request api.GetTaskRequestObject) (api.GetTaskResponseObject, error) {
	ctx, actor := getCaller(ctx)
	task, err := h.Tasks.GetTask(ctx, actor, request.ID)
	return api.GetTask200JSONResponse(task), err
}

func (h *Handlers) CompleteTask(ctx context.Context, request api.CompleteTaskRequestObject) (api.CompleteTaskResponseObject, error) {
	ctx, actor := getCaller(ctx)
	task, err := h.Tasks.CompleteTask(ctx, actor, request.ID, *request.Body)
	return api.CompleteTask200JSONResponse(task), err
}

func (h *Handlers) UndoTask(ctx context.Context, request api.UndoTaskRequestObject) (api.UndoTaskResponseObject, error) {
	ctx, actor := getCaller(ctx)
	task, err := h.Tasks.UndoTask(ctx, actor, request.ID, *request.Body)
	return api.UndoTask200JSONResponse(task), err
}

func (h *Handlers) AttachTaskPhoto(ctx context.Context, request api.AttachTaskPhotoRequestObject) (api.AttachTaskPhotoResponseObject, error) {
	ctx, actor := getCaller(ctx)
	task, err := h.Tasks.AttachTaskPhoto(ctx, actor, request.ID, *request.Body)
	return api.AttachTaskPhoto200JSONResponse(task), err
}
