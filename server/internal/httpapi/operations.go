package httpapi

import (
	"fmt"
	"strings"

	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"

	"dueout.app/server/internal/openapi"
)

type operationKey struct{ method, ginPath string }

// operationIndex finds the OpenAPI operation of a request that Gin has already routed.
type operationIndex map[operationKey]*routers.Route

func loadOperations() (operationIndex, error) {
	spec, err := openapi.GetSpec()
	if err != nil {
		return nil, fmt.Errorf("load the embedded OpenAPI document: %w", err)
	}
	ginPathReplacer := strings.NewReplacer("{", ":", "}", "")
	operations := operationIndex{}
	for path, pathItem := range spec.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			key := operationKey{method: method, ginPath: ginPathReplacer.Replace(path)}
			operations[key] = &routers.Route{Spec: spec, Path: path, PathItem: pathItem, Method: method, Operation: operation}
		}
	}
	return operations, nil
}

func (operations operationIndex) getRoute(c *gin.Context) *routers.Route {
	return operations[operationKey{method: c.Request.Method, ginPath: c.FullPath()}]
}
