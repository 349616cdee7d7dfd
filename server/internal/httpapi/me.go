package httpapi

import (
	"context"

	"walkround/server/api"
)

func (h *Handlers) GetMe(ctx context.Context, _ api.GetMeRequestObject) (api.GetMeResponseObject, error) {
	ctx, actor := getCaller(ctx)
	user, err := h.Auth.GetMe(ctx, actor)
	return api.GetMe200JSONResponse(user), err
}

func (h *Handlers) ChangePassword(ctx context.Context, request api.ChangePasswordRequestObject) (api.ChangePasswordResponseObject, error) {
	ctx, actor := getCaller(ctx)
	user, err := h.Auth.ChangePassword(ctx, actor, *request.Body)
	return api.ChangePassword200JSONResponse(user), err
}

func (h *Handlers) SetPushTokens(ctx context.Context, request api.SetPushTokensRequestObject) (api.SetPushTokensResponseObject, error) {
	ctx, actor := getCaller(ctx)
	return api.SetPushTokens204Response{}, h.Auth.SetPushTokens(ctx, actor, request.Body.PushTokens)
}
