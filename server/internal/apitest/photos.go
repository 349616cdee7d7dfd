package apitest

import (
	"bytes"
	"image"
	"image/color"
	"image/draw"
	"image/jpeg"
	"mime/multipart"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/johannesboyne/gofakes3"
	"github.com/stretchr/testify/require"

	"walkround/server/api"
)

// BuildJPEG returns a black JPEG whose top left quarter is white.
func BuildJPEG(t testing.TB, width, height int) []byte {
	t.Helper()
	picture := image.NewRGBA(image.Rect(0, 0, width, height))
	draw.Draw(picture, image.Rect(0, 0, width/2, height/2), image.NewUniform(color.White), image.Point{}, draw.Src)
	var file bytes.Buffer
	require.NoError(t, jpeg.Encode(&file, picture, nil))
	return file.Bytes()
}

// BuildUploadForm returns a multipart body of fields and, unless it is nil, file.
func BuildUploadForm(t testing.TB, fields map[string]string, file []byte) (contentType string, body []byte) {
	t.Helper()
	var buffer bytes.Buffer
	form := multipart.NewWriter(&buffer)
	for name, value := range fields {
		require.NoError(t, form.WriteField(name, value))
	}
	if file != nil {
		part, err := form.CreateFormFile("file", "photo.jpg")
		require.NoError(t, err)
		_, err = part.Write(file)
		require.NoError(t, err)
	}
	require.NoError(t, form.Close())
	return form.FormDataContentType(), buffer.Bytes()
}

// SendPhoto posts file as a camera photo.
func (c *Client) SendPhoto(clientID uuid.UUID, file []byte) Response {
	fields := map[string]string{"clientId": clientID.String(), "photoSource": string(api.PhotoSourceCamera)}
	contentType, body := BuildUploadForm(c.server.T, fields, file)
	return c.SendRaw(http.MethodPost, "/media", contentType, bytes.NewReader(body))
}

// UploadPhoto stores a small camera photo and returns its photoKey.
func (c *Client) UploadPhoto() uuid.UUID {
	c.server.T.Helper()
	return Decode[api.UploadedPhoto](c.SendPhoto(uuid.New(), BuildJPEG(c.server.T, 64, 48))).PhotoKey
}

// CountObjects returns the number of objects in the store. A photo has two.
func (s *Server) CountObjects() int {
	s.T.Helper()
	objects, err := s.Objects.ListBucket(BucketName, nil, gofakes3.ListBucketPage{})
	require.NoError(s.T, err)
	return len(objects.Contents)
}
