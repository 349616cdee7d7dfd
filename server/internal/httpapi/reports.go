package httpapi

import (
	"context"
	"fmt"
	"io"
	"net/http"
	"strconv"
	"time"

	"walkround/server/api"
)

// exportWriteTimeout ends an export whose client has stopped reading, which frees its database connection.
const exportWriteTimeout = 30 * time.Second

func (h *Handlers) GetReportSummary(ctx context.Context, request api.GetReportSummaryRequestObject) (api.GetReportSummaryResponseObject, error) {
	ctx, actor := getCaller(ctx)
	summary, err := h.Reports.GetSummary(ctx, actor, request.Params)
	return api.GetReportSummary200JSONResponse(summary), err
}

func (h *Handlers) ExportRecords(ctx context.Context, request api.ExportRecordsRequestObject) (api.ExportRecordsResponseObject, error) {
	ctx, actor := getCaller(ctx)
	return exportResponse(func(writer http.ResponseWriter) error {
		return h.Reports.ExportRecords(ctx, actor, request.Params, func(rowCount int) io.Writer {
			writer.Header().Set("Content-Type", "text/csv; charset=utf-8")
			writer.Header().Set("X-Row-Count", strconv.Itoa(rowCount))
			// Without this header nginx would spool the whole file to disk.
			writer.Header().Set("X-Accel-Buffering", "no")
			return exportWriter{writer}
		})
	}), nil
}

// exportResponse streams the reply. Its error goes to writeError, which aborts the connection
// if part of the body has been sent.
type exportResponse func(http.ResponseWriter) error

func (r exportResponse) VisitExportRecordsResponse(writer http.ResponseWriter) error {
	return r(writer)
}

// exportWriter gives each write its own deadline.
type exportWriter struct {
	response http.ResponseWriter
}

func (w exportWriter) Write(data []byte) (int, error) {
	if err := http.NewResponseController(w.response).SetWriteDeadline(time.Now().Add(exportWriteTimeout)); err != nil {
		return 0, fmt.Errorf("set write deadline: %w", err)
	}
	return w.response.Write(data)
}
