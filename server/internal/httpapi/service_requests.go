package httpapi

import (
	"context"

	"walkround/server/api"
)

func (h *Handlers) ListServiceRequests(ctx context.Context, request api.ListServiceRequestsRequestObject) (api.ListServiceRequestsResponseObject, error) {
	ctx, actor := getCaller(ctx)
	list, err := h.ServiceRequests.ListServiceRequests(ctx, actor, request.Params)
	return api.ListServiceRequests200JSONResponse(list), err
}

func (h *Handlers) GetServiceRequest(ctx context.Context, request api.GetServiceRequestRequestObject) (api.GetServiceRequestResponseObject, error) {
	ctx, actor := getCaller(ctx)
	serviceRequest, err := h.ServiceRequests.GetServiceRequest(ctx, actor, request.ID)
	return api.GetServiceRequest200JSONResponse(serviceRequest), err
}

func (h *Handlers) CreateServiceRequest(ctx context.Context, request api.CreateServiceRequestRequestObject) (api.CreateServiceRequestResponseObject, error) {
	ctx, actor := getCaller(ctx)
	serviceRequest, err := h.ServiceRequests.CreateServiceRequest(ctx, actor, *request.Body)
	return api.CreateServiceRequest200JSONResponse(serviceRequest), err
}

func (h *Handlers) SetServiceRequestStatus(ctx context.Context, request api.SetServiceRequestStatusRequestObject) (api.SetServiceRequestStatusResponseObject, error) {
	ctx, actor := getCaller(ctx)
	serviceRequest, err := h.ServiceRequests.SetServiceRequestStatus(ctx, actor, request.ID, *request.Body)
	return api.SetServiceRequestStatus200JSONResponse(serviceRequest), err
}
