package httpapi

import (
	"context"

	"walkround/server/api"
)

func (h *Handlers) Login(ctx context.Context, request api.LoginRequestObject) (api.LoginResponseObject, error) {
	session, err := h.Auth.Login(getRequestContext(ctx), *request.Body)
	return api.Login200JSONResponse(session), err
}

func (h *Handlers) RefreshSession(ctx context.Context, request api.RefreshSessionRequestObject) (api.RefreshSessionResponseObject, error) {
	session, err := h.Auth.Refresh(getRequestContext(ctx), request.Body.RefreshToken)
	return api.RefreshSession200JSONResponse(session), err
}

func (h *Handlers) Logout(ctx context.Context, request api.LogoutRequestObject) (api.LogoutResponseObject, error) {
	return api.Logout204Response{}, h.Auth.Logout(getRequestContext(ctx), request.Body.RefreshToken)
}

func (h *Handlers) RequestPasswordReset(ctx context.Context, request api.RequestPasswordResetRequestObject) (api.RequestPasswordResetResponseObject, error) {
	return api.RequestPasswordReset204Response{}, h.Auth.RequestPasswordReset(getRequestContext(ctx), *request.Body)
}

func (h *Handlers) ConfirmPasswordReset(ctx context.Context, request api.ConfirmPasswordResetRequestObject) (api.ConfirmPasswordResetResponseObject, error) {
	return api.ConfirmPasswordReset204Response{}, h.Auth.ConfirmPasswordReset(getRequestContext(ctx), *request.Body)
}
