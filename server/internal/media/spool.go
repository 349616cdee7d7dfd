package media

import (
	"io"
	"os"

	"walkround/server/internal/apperror"
)

// spoolFile is a temporary file that keeps image bytes out of memory. A disk failure is
// reported as unavailable, so that the client retries.
type spoolFile struct {
	file      *os.File
	byteCount int64
}

func createSpoolFile() (*spoolFile, error) {
	file, err := os.CreateTemp("", "walkround-photo-")
	if err != nil {
		return nil, apperror.Unavailable("temporary storage", err)
	}
	// Unlinking the open file leaves no photo on disk if the process is killed. Where that fails, remove deletes it.
	_ = os.Remove(file.Name())
	return &spoolFile{file: file}, nil
}

func (s *spoolFile) Write(data []byte) (int, error) {
	writtenCount, err := s.file.Write(data)
	s.byteCount += int64(writtenCount)
	if err != nil {
		return writtenCount, apperror.Unavailable("temporary storage", err)
	}
	return writtenCount, nil
}

// newReader returns a reader of everything written so far.
func (s *spoolFile) newReader() *io.SectionReader {
	return io.NewSectionReader(s.file, 0, s.byteCount)
}

func (s *spoolFile) remove() {
	_ = s.file.Close()
	_ = os.Remove(s.file.Name())
}
