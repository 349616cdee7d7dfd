package httpapi

import (
	"context"

	"walkround/server/api"
)

func (h *Handlers) ListCentres(ctx context.Context, _ api.ListCentresRequestObject) (api.ListCentresResponseObject, error) {
	ctx, actor := getCaller(ctx)
	centres, err := h.Centres.ListCentres(ctx, actor)
	return api.ListCentres200JSONResponse(centres), err
}

func (h *Handlers) ListCentreMembers(ctx context.Context, request api.ListCentreMembersRequestObject) (api.ListCentreMembersResponseObject, error) {
	ctx, actor := getCaller(ctx)
	members, err := h.Centres.ListMembers(ctx, actor, request.ID)
	return api.ListCentreMembers200JSONResponse(members), err
}

func (h *Handlers) CreateCentre(ctx context.Context, request api.CreateCentreRequestObject) (api.CreateCentreResponseObject, error) {
	ctx, actor := getCaller(ctx)
	centre, err := h.Centres.CreateCentre(ctx, actor, *request.Body)
	return api.CreateCentre200JSONResponse(centre), err
}

func (h *Handlers) UpdateCentre(ctx context.Context, request api.UpdateCentreRequestObject) (api.UpdateCentreResponseObject, error) {
	ctx, actor := getCaller(ctx)
	centre, err := h.Centres.UpdateCentre(ctx, actor, request.ID, *request.Body)
	return api.UpdateCentre200JSONResponse(centre), err
}

func (h *Handlers) ListTimezones(context.Context, api.ListTimezonesRequestObject) (api.ListTimezonesResponseObject, error) {
	return api.ListTimezones200JSONResponse(h.Centres.ListTimezones()), nil
}
