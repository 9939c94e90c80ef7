package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"dueout.app/server/internal/model"
	"dueout.app/server/internal/openapi"
)

func (h *handler) GetWishlist(c *gin.Context) {
	wishlist, err := h.Imports.GetWishlist(c.Request.Context(), getMember(c).User.ID)
	writeWishlist(c, wishlist, err)
}

func (h *handler) SaveWishlistSettings(c *gin.Context) {
	var settings openapi.WishlistSettings
	if !bindJSON(c, &settings) {
		return
	}
	wishlist, err := h.Imports.SetDailySync(c.Request.Context(), getMember(c).User.ID, settings.IsDailySyncEnabled)
	writeWishlist(c, wishlist, err)
}

func (h *handler) StartWishlistSync(c *gin.Context) {
	writeNoContent(c, h.Imports.StartDailySync(c.Request.Context(), getMember(c).User.ID))
}

func writeWishlist(c *gin.Context, wishlist model.Wishlist, err error) {
	if err != nil {
		writeError(c, err)
		return
	}
	c.JSON(http.StatusOK, openapi.Wishlist{
		ProfileID:          wishlist.SteamID,
		IsDailySyncEnabled: wishlist.IsDailySyncEnabled,
		GameCount:          wishlist.GameCount,
		SyncedAt:           wishlist.SyncedAt,
	})
}
