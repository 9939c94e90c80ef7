package database

import (
	"net"
	"testing"

	"github.com/stretchr/testify/require"
)

func TestParseURLReadsAddress(t *testing.T) {
	expectedAddresses := map[string]string{
		"mysql://root@db.example.com/dueout":      "db.example.com:3306",
		"mysql://root@db.example.com:3307/dueout": "db.example.com:3307",
		"mysql://root@[::1]/dueout":               "[::1]:3306",
	}
	for databaseURL, expected := range expectedAddresses {
		t.Run(expected, func(t *testing.T) {
			actual, err := parseURL(databaseURL)

			require.NoError(t, err)
			require.Equal(t, expected, actual.Addr)
		})
	}
}

func TestParseURLDecodesCredentials(t *testing.T) {
	actual, err := parseURL("mysql://app:p%40ss%2Fw%3Ard@db.example.com/dueout")

	require.NoError(t, err)
	require.Equal(t, "app", actual.User)
	require.Equal(t, "p@ss/w:rd", actual.Passwd)
}

func TestParseURLPassesQueryParametersToDriver(t *testing.T) {
	actual, err := parseURL("mysql://app@db.example.com/dueout?tls=true")

	require.NoError(t, err)
	require.Equal(t, "db.example.com", actual.TLS.ServerName)
}

func TestInvalidURLErrorNamesVariableAndOmitsPassword(t *testing.T) {
	invalidURLs := map[string]string{
		"other scheme":            "postgres://app:secret@db.example.com/dueout",
		"driver DSN":              "app:secret@tcp(db.example.com)/dueout",
		"no database":             "mysql://app:secret@db.example.com",
		"backtick in the name":    "mysql://app:secret@db.example.com/due`out",
		"invalid parameter":       "mysql://app:secret@db.example.com/dueout?readTimeout=long",
		"unescaped / in password": "mysql://app:123/secret@db.example.com/dueout",
	}
	for name, databaseURL := range invalidURLs {
		t.Run(name, func(t *testing.T) {
			_, err := parseURL(databaseURL)

			require.ErrorContains(t, err, "DATABASE_URL")
			require.NotContains(t, err.Error(), "secret")
		})
	}
}

func TestOpenNamesAddressAndVariableWhenMySQLIsDown(t *testing.T) {
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	require.NoError(t, listener.Close())
	address := listener.Addr().String()

	_, err = Open(t.Context(), "mysql://root@"+address+"/dueout")

	require.ErrorContains(t, err, "cannot connect to MySQL at "+address+" (start it, or set DATABASE_URL)")
}
