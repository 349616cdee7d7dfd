package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"
)

func (h *Handlers) streamEvents(c *gin.Context) {
	c.Status(http.StatusNoContent)
}
