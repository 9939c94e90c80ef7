package httpapi

import (
	"github.com/gin-gonic/gin"

	"dueout.app/server/internal/openapi"
)

func (h *handler) SearchCatalog(c *gin.Context, parameters openapi.SearchCatalogParams) {
	ids, err := h.Search.FindIDs(c.Request.Context(), parameters.Q, parameters.Type)
	if err != nil {
		writeError(c, err)
		return
	}
	summaries, err := h.Catalog.ListSummaries(c.Request.Context(), ids)
	writeSummaries(c, summaries, err)
}
