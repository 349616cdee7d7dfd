package httpapi

import (
	"context"

	"walkround/server/api"
)

func (h *Handlers) ListAlerts(ctx context.Context, request api.ListAlertsRequestObject) (api.ListAlertsResponseObject, error) {
	ctx, actor := getCaller(ctx)
	list, err := h.Alerts.ListAlerts(ctx, actor, request.Params)
	return api.ListAlerts200JSONResponse(list), err
}

func (h *Handlers) MarkAlertsRead(ctx context.Context, request api.MarkAlertsReadRequestObject) (api.MarkAlertsReadResponseObject, error) {
	ctx, actor := getCaller(ctx)
	unreadCount, err := h.Alerts.MarkAlertsRead(ctx, actor, *request.Body)
	return api.MarkAlertsRead200JSONResponse(unreadCount), err
}
