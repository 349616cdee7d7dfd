package reports

import (
	"bufio"
	"bytes"
	"encoding/csv"
	"fmt"
	"io"
	"strings"
	"time"
	"unicode/utf8"

	"walkround/server/internal/calendar"
)

const (
	// byteOrderMark makes Excel read the file as UTF-8.
	byteOrderMark = "\uFEFF"
	// formulaPrefixes are the first characters that make a spreadsheet evaluate a cell.
	formulaPrefixes  = "=+-@\t\r\n＝＋－＠"
	outputBufferSize = 64 << 10
)

// recordWriter writes CSV records that end in CRLF. csv.Writer's UseCRLF would also rewrite
// the line breaks inside a field, so each record is encoded with LF and only its end is replaced.
type recordWriter struct {
	output  *bufio.Writer
	encoder *csv.Writer
	record  bytes.Buffer
}

func newRecordWriter(output io.Writer) *recordWriter {
	writer := &recordWriter{output: bufio.NewWriterSize(output, outputBufferSize)}
	writer.encoder = csv.NewWriter(&writer.record)
	writer.record.WriteString(byteOrderMark)
	return writer
}

func (w *recordWriter) writeRecord(fields []string) error {
	if err := w.encoder.Write(fields); err != nil {
		return fmt.Errorf("encode CSV record: %w", err)
	}
	w.encoder.Flush()
	w.record.Truncate(w.record.Len() - len("\n"))
	w.record.WriteString("\r\n")
	if _, err := w.record.WriteTo(w.output); err != nil {
		return fmt.Errorf("write CSV record: %w", err)
	}
	return nil
}

func (w *recordWriter) flush() error {
	if err := w.output.Flush(); err != nil {
		return fmt.Errorf("flush CSV records: %w", err)
	}
	return nil
}

// formatField converts a text, boolean, timestamptz or NULL column value to a cell.
func formatField(value any, timezone string) string {
	switch typedValue := value.(type) {
	case string:
		return escapeFormula(typedValue)
	case time.Time:
		return calendar.Localize(typedValue, timezone).Format(time.DateTime)
	case bool:
		if typedValue {
			return "Yes"
		}
		return "No"
	default:
		return ""
	}
}

func escapeFormula(text string) string {
	if firstRune, _ := utf8.DecodeRuneInString(text); strings.ContainsRune(formulaPrefixes, firstRune) {
		return "'" + text
	}
	return text
}
