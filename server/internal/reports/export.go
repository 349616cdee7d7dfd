package reports

import (
	"context"
	"database/sql"
	"fmt"
	"io"
	"strings"
	"time"

	"gorm.io/gorm"

	"walkround/server/api"
	"walkround/server/internal/access"
	"walkround/server/internal/apperror"
)

const (
	// An export holds a connection until the client has read it, so exports get one in
	// connectionsPerExport of the pool.
	connectionsPerExport = 4
	// exportTimeout bounds the age of an export's snapshot, which holds back vacuum.
	exportTimeout = 30 * time.Minute
)

// ExportRecords writes records as CSV to the writer that openOutput returns. It calls openOutput once,
// with the number of records that will follow the header. An error before that call has written nothing.
func (s *Service) ExportRecords(
	ctx context.Context, actor access.Actor, params api.ExportRecordsParams, openOutput func(rowCount int) io.Writer,
) error {
	ctx, cancel := context.WithTimeout(ctx, exportTimeout)
	defer cancel()
	db := s.DB.WithContext(ctx)
	scope, err := s.resolveScope(db, actor, params.CentreID, params.StartDate, params.EndDate)
	if err != nil {
		return err
	}

	pool, err := db.DB()
	if err != nil {
		return fmt.Errorf("get connection pool: %w", err)
	}
	maxExportCount := max(1, pool.Stats().MaxOpenConnections/connectionsPerExport)
	defer s.activeExportCount.Add(-1)
	if s.activeExportCount.Add(1) > int64(maxExportCount) {
		return apperror.New(api.ErrorCodeUnavailable, "%d exports are already running; retry later", maxExportCount)
	}

	layout := layoutsByRecordType[params.RecordType]
	// One snapshot keeps the count equal to the rows while staff go on working.
	return db.Transaction(func(tx *gorm.DB) error {
		var rowCount int
		if err := tx.Raw("SELECT count(*) FROM ?", layout.buildSource(scope)).Scan(&rowCount).Error; err != nil {
			return fmt.Errorf("count %s: %w", params.RecordType, err)
		}
		if err := layout.writeFile(tx, scope, newRecordWriter(openOutput(rowCount))); err != nil {
			return fmt.Errorf("export %s: %w", params.RecordType, err)
		}
		return nil
	}, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
}

func (l layout) writeFile(tx *gorm.DB, scope scope, writer *recordWriter) error {
	headers := make([]string, 0, len(l.columns)+1)
	for _, column := range l.columns {
		headers = append(headers, column.header)
	}
	if err := writer.writeRecord(append(headers, "Time zone")); err != nil {
		return err
	}

	batch := scope
	for ; batch.startDate <= scope.endDate; batch.startDate = batch.endDate.AddDays(1) {
		batch.endDate = min(batch.startDate.AddDays(l.daysPerQuery-1), scope.endDate)
		if err := l.writeRows(tx, batch, writer); err != nil {
			return err
		}
	}
	return writer.flush()
}

func (l layout) writeRows(tx *gorm.DB, scope scope, writer *recordWriter) error {
	columnCount := len(l.columns)
	expressions, values, destinations := make([]string, columnCount), make([]any, columnCount), make([]any, columnCount)
	for index, column := range l.columns {
		expressions[index], destinations[index] = column.expression, &values[index]
	}
	var timezone string
	destinations = append(destinations, &timezone)

	selection := strings.Join(expressions, ", ") + ", " + l.timezoneExpression
	rows, err := tx.Raw("SELECT "+selection+" FROM ? "+l.joins+" ORDER BY "+l.order, l.buildSource(scope)).Rows()
	if err != nil {
		return fmt.Errorf("query rows from %s: %w", scope.startDate, err)
	}
	defer func() { _ = rows.Close() }()

	fields := make([]string, columnCount+1)
	for rows.Next() {
		if err := rows.Scan(destinations...); err != nil {
			return fmt.Errorf("scan row: %w", err)
		}
		for index, value := range values {
			fields[index] = formatField(value, timezone)
		}
		fields[columnCount] = timezone
		if err := writer.writeRecord(fields); err != nil {
			return err
		}
	}
	if err := rows.Err(); err != nil {
		return fmt.Errorf("read rows from %s: %w", scope.startDate, err)
	}
	return nil
}
