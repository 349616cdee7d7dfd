package httpapi

import (
	"context"

	"walkround/server/api"
)

func (h *Handlers) ListMyDeletionRequests(ctx context.Context, _ api.ListMyDeletionRequestsRequestObject) (api.ListMyDeletionRequestsResponseObject, error) {
	ctx, actor := getCaller(ctx)
	deletions, err := h.Accounts.ListOwnDeletionRequests(ctx, actor)
	return api.ListMyDeletionRequests200JSONResponse(deletions), err
}

func (h *Handlers) CreateDeletionRequest(ctx context.Context, request api.CreateDeletionRequestRequestObject) (api.CreateDeletionRequestResponseObject, error) {
	ctx, actor := getCaller(ctx)
	deletion, err := h.Accounts.CreateDeletionRequest(ctx, actor, request.Body.ClientID)
	return api.CreateDeletionRequest200JSONResponse(deletion), err
}

func (h *Handlers) ListDeletionRequests(ctx context.Context, _ api.ListDeletionRequestsRequestObject) (api.ListDeletionRequestsResponseObject, error) {
	ctx, actor := getCaller(ctx)
	deletions, err := h.Accounts.ListOpenDeletionRequests(ctx, actor)
	return api.ListDeletionRequests200JSONResponse(deletions), err
}

func (h *Handlers) CompleteDeletionRequest(ctx context.Context, request api.CompleteDeletionRequestRequestObject) (api.CompleteDeletionRequestResponseObject, error) {
	ctx, actor := getCaller(ctx)
	deletion, err := h.Accounts.CompleteDeletionRequest(ctx, actor, request.ID, request.Body.ClientID)
	return api.CompleteDeletionRequest200JSONResponse(deletion), err
}
