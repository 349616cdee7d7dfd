package httpapi

import (
	"context"

	"walkround/server/api"
)

func (h *Handlers) ListAbsences(ctx context.Context, request api.ListAbsencesRequestObject) (api.ListAbsencesResponseObject, error) {
	ctx, actor := getCaller(ctx)
	list, err := h.TaskSets.ListAbsences(ctx, actor, request.Params)
	return api.ListAbsences200JSONResponse(list), err
}

func (h *Handlers) CreateAbsence(ctx context.Context, request api.CreateAbsenceRequestObject) (api.CreateAbsenceResponseObject, error) {
	ctx, actor := getCaller(ctx)
	absence, err := h.TaskSets.CreateAbsence(ctx, actor, *request.Body)
	return api.CreateAbsence200JSONResponse(absence), err
}

func (h *Handlers) CancelAbsence(ctx context.Context, request api.CancelAbsenceRequestObject) (api.CancelAbsenceResponseObject, error) {
	ctx, actor := getCaller(ctx)
	return api.CancelAbsence204Response{}, h.TaskSets.CancelAbsence(ctx, actor, request.ID)
}
