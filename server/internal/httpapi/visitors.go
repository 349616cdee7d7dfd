package httpapi

import (
	"context"

	"walkround/server/api"
)

func (h *Handlers) ListVisitors(ctx context.Context, request api.ListVisitorsRequestObject) (api.ListVisitorsResponseObject, error) {
	ctx, actor := getCaller(ctx)
	list, err := h.Visitors.ListVisitors(ctx, actor, request.Params)
	return api.ListVisitors200JSONResponse(list), err
}

func (h *Handlers) CreateVisitor(ctx context.Context, request api.CreateVisitorRequestObject) (api.CreateVisitorResponseObject, error) {
	ctx, actor := getCaller(ctx)
	visitor, err := h.Visitors.CreateVisitor(ctx, actor, *request.Body)
	return api.CreateVisitor200JSONResponse(visitor), err
}

func (h *Handlers) CheckOutVisitor(ctx context.Context, request api.CheckOutVisitorRequestObject) (api.CheckOutVisitorResponseObject, error) {
	ctx, actor := getCaller(ctx)
	visitor, err := h.Visitors.CheckOutVisitor(ctx, actor, request.ID, *request.Body)
	return api.CheckOutVisitor200JSONResponse(visitor), err
}
