package main

import (
	"errors"
	"net/http"
	"strings"
	"time"

	"github.com/gin-gonic/gin"
	"gorm.io/gorm"

	"dueout.app/server/dev/fakemail"
	"dueout.app/server/dev/fakepush"
	"dueout.app/server/internal/apperror"
	"dueout.app/server/internal/catalog"
	"dueout.app/server/internal/catalogfile"
	"dueout.app/server/internal/httpapi"
	"dueout.app/server/internal/model"
	"dueout.app/server/internal/notification"
	"dueout.app/server/internal/openapi"
)

// devHandler serves the routes that the app's fakes and the end-to-end tests call.
type devHandler struct {
	db         *gorm.DB
	services   httpapi.Services
	mailSender *fakemail.Sender
	pushSender *fakepush.Sender
}

func (h devHandler) newRouter() http.Handler {
	router := gin.New()
	router.GET("/dev/email-code", h.getEmailCode)
	router.PUT("/dev/premium", h.setPremiumExpiry)
	router.POST("/dev/push-messages/take", h.takePushMessages)
	router.POST("/dev/notification-pass", h.runNotificationPass)
	router.POST("/dev/catalog", h.importCatalog)
	return router
}

func (h devHandler) getEmailCode(c *gin.Context) {
	code, isFound := h.mailSender.GetLatestCode(c.Query("email"))
	if !isFound {
		c.JSON(http.StatusNotFound, openapi.Error{Code: apperror.NotFound, Message: "no code was sent to this email"})
		return
	}
	c.JSON(http.StatusOK, gin.H{"code": code})
}

func (h devHandler) setPremiumExpiry(c *gin.Context) {
	var body struct {
		ExpiresAt time.Time `json:"expiresAt" binding:"required"`
	}
	if !bindBody(c, &body) {
		return
	}
	member, err := h.services.Auth.FindMember(c.Request.Context(), strings.TrimPrefix(c.GetHeader("Authorization"), "Bearer "))
	if err == nil {
		err = h.services.Accounts.SetPremiumExpiry(c.Request.Context(), member.User.ID, body.ExpiresAt)
	}
	if err != nil {
		writeError(c, err)
		return
	}
	c.Status(http.StatusNoContent)
}

func (h devHandler) takePushMessages(c *gin.Context) {
	var body struct {
		Token string `json:"token" binding:"required"`
	}
	if bindBody(c, &body) {
		c.JSON(http.StatusOK, gin.H{"messages": h.pushSender.TakeMessages(body.Token)})
	}
}

func (h devHandler) runNotificationPass(c *gin.Context) {
	var body struct {
		At time.Time `json:"at" binding:"required"`
	}
	if !bindBody(c, &body) {
		return
	}
	getPassTime := func() time.Time { return model.TruncateTimestamp(body.At) }
	summary, err := notification.NewService(h.db, h.pushSender, getPassTime).RunPass(c.Request.Context())
	if err != nil {
		writeError(c, err)
		return
	}
	c.JSON(http.StatusOK, gin.H{
		"sentCount": summary.SentCount, "retryCount": summary.RetryCount, "unknownCount": summary.UnknownCount,
		"expiredCount": summary.ExpiredCount, "invalidTokenCount": summary.InvalidTokenCount,
	})
}

func (h devHandler) importCatalog(c *gin.Context) {
	causes := []string{}
	summary, err := h.services.Catalog.Import(c.Request.Context(), c.Request.Body, catalog.ImportOptions{
		ReportInvalidLine: func(lineError catalogfile.LineError) { causes = append(causes, lineError.Error()) },
	})
	status := http.StatusOK
	if errors.Is(err, catalog.ErrInvalidLines) {
		status = http.StatusUnprocessableEntity
	} else if err != nil {
		writeError(c, err)
		return
	}
	c.JSON(status, gin.H{
		"addedCount": summary.AddedCount, "updatedCount": summary.UpdatedCount, "unchangedCount": summary.UnchangedCount,
		"duplicateCount": summary.DuplicateCount, "invalidCount": summary.InvalidCount, "causes": causes,
	})
}

// bindBody decodes the request's JSON into body. It answers 400 and returns false when that fails.
func bindBody(c *gin.Context, body any) bool {
	err := c.ShouldBindJSON(body)
	if err != nil {
		c.JSON(http.StatusBadRequest, openapi.Error{Code: apperror.InvalidRequest, Message: err.Error()})
	}
	return err == nil
}

func writeError(c *gin.Context, err error) {
	status, code := http.StatusInternalServerError, apperror.GetCode(err)
	if code == apperror.Unauthorized {
		status = http.StatusUnauthorized
	}
	c.JSON(status, openapi.Error{Code: code, Message: err.Error()})
}
