package httpapi

import (
	"context"
	"time"

	"walkround/server/api"
	"walkround/server/internal/apperror"
)

const readinessTimeout = 2 * time.Second

func (h *Handlers) GetHealth(context.Context, api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	return api.GetHealth200JSONResponse{Status: "ok"}, nil
}

// GetReadiness checks only PostgreSQL: sign-in and ticking work without Redis and the object store.
func (h *Handlers) GetReadiness(ctx context.Context, _ api.GetReadinessRequestObject) (api.GetReadinessResponseObject, error) {
	queryContext, cancel := context.WithTimeout(getRequestContext(ctx), readinessTimeout)
	defer cancel()
	if err := h.DB.WithContext(queryContext).Exec("SELECT 1").Error; err != nil {
		return nil, apperror.Unavailable("database", err)
	}
	return api.GetReadiness200JSONResponse{Status: "ok"}, nil
}
