package httpapi

import (
	"context"

	"walkround/server/api"
)

func (h *Handlers) GetDashboard(ctx context.Context, request api.GetDashboardRequestObject) (api.GetDashboardResponseObject, error) {
	ctx, actor := getCaller(ctx)
	dashboard, err := h.Progress.GetDashboard(ctx, actor, request.Params)
	return api.GetDashboard200JSONResponse(dashboard), err
}

func (h *Handlers) ListEmployees(ctx context.Context, request api.ListEmployeesRequestObject) (api.ListEmployeesResponseObject, error) {
	ctx, actor := getCaller(ctx)
	employees, err := h.Progress.ListEmployees(ctx, actor, request.Params)
	return api.ListEmployees200JSONResponse(employees), err
}

func (h *Handlers) GetEmployeeTasks(ctx context.Context, request api.GetEmployeeTasksRequestObject) (api.GetEmployeeTasksResponseObject, error) {
	ctx, actor := getCaller(ctx)
	employeeTasks, err := h.Progress.GetEmployeeTasks(ctx, actor, request.ID, request.Params)
	return api.GetEmployeeTasks200JSONResponse(employeeTasks), err
}
