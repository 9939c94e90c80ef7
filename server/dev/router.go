package main

import (
	"net/http"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"

	"dueout.app/server/dev/fakeissuer"
	"dueout.app/server/dev/samplecatalog"
)

// newRouter adds the /dev/ routes, the artwork and CORS for the browser preview to api.
func newRouter(api http.Handler, handler devHandler, publicURL string) http.Handler {
	mux := http.NewServeMux()
	mux.Handle("/", api)
	mux.Handle("GET /artwork/", http.FileServerFS(samplecatalog.Artwork))
	mux.Handle(issuerPath+"/", fakeissuer.New(publicURL+issuerPath))
	mux.Handle("/dev/", handler.newRouter())

	corsConfig := cors.DefaultConfig()
	corsConfig.AllowAllOrigins = true
	corsConfig.AddAllowHeaders("Authorization")
	corsConfig.AddExposeHeaders("Retry-After")

	router := gin.New()
	router.Any("/*path", cors.New(corsConfig), gin.WrapH(mux))
	return router
}
