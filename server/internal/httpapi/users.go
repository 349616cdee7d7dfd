package httpapi

import (
	"context"

	"walkround/server/api"
)

func (h *Handlers) ListUsers(ctx context.Context, request api.ListUsersRequestObject) (api.ListUsersResponseObject, error) {
	ctx, actor := getCaller(ctx)
	users, err := h.Accounts.ListUsers(ctx, actor, request.Params)
	return api.ListUsers200JSONResponse(users), err
}

func (h *Handlers) GetUser(ctx context.Context, request api.GetUserRequestObject) (api.GetUserResponseObject, error) {
	ctx, actor := getCaller(ctx)
	user, err := h.Accounts.GetUser(ctx, actor, request.ID)
	return api.GetUser200JSONResponse(user), err
}

func (h *Handlers) InviteUser(ctx context.Context, request api.InviteUserRequestObject) (api.InviteUserResponseObject, error) {
	ctx, actor := getCaller(ctx)
	issuedPassword, err := h.Accounts.InviteUser(ctx, actor, *request.Body)
	return api.InviteUser200JSONResponse(issuedPassword), err
}

func (h *Handlers) UpdateUser(ctx context.Context, request api.UpdateUserRequestObject) (api.UpdateUserResponseObject, error) {
	ctx, actor := getCaller(ctx)
	user, err := h.Accounts.UpdateUser(ctx, actor, request.ID, *request.Body)
	return api.UpdateUser200JSONResponse(user), err
}

func (h *Handlers) ResetUserPassword(ctx context.Context, request api.ResetUserPasswordRequestObject) (api.ResetUserPasswordResponseObject, error) {
	ctx, actor := getCaller(ctx)
	issuedPassword, err := h.Accounts.ResetPassword(ctx, actor, request.ID, request.Body.ClientID)
	return api.ResetUserPassword200JSONResponse(issuedPassword), err
}
