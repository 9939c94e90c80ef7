package faults_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"dueout.app/server/dev/serverprocess"
)

func TestDatabaseOutageIsServiceUnavailableWithoutDriverErrorText(t *testing.T) {
	proxy := startDatabaseProxy(t)
	load := startWriteLoad(t, startServer(t, proxy.databaseURL.String()))

	proxy.stopForwarding()

	for _, err := range load.waitForFailures() {
		var response *serverprocess.StatusError
		require.ErrorAs(t, err, &response)
		require.Equal(t, http.StatusServiceUnavailable, response.StatusCode)
		require.JSONEq(t, `{"code":"service_unavailable","message":"the database is unreachable"}`, response.Body)
	}
}

func TestServerRecoversFromDatabaseOutageWithEveryAcknowledgedWrite(t *testing.T) {
	proxy := startDatabaseProxy(t)
	server := startServer(t, proxy.databaseURL.String())
	load := startWriteLoad(t, server)
	proxy.stopForwarding()
	load.waitForFailures()

	proxy.startForwarding()

	load.waitForAcknowledgements()
	load.stopWriters()
	load.requireAcknowledgedFollows(server)
}
