package fakeissuer

import (
	"crypto/rand"
	"embed"
	"html/template"
	"net/http"
	"net/url"
	"strings"
)

//go:embed pages.tmpl
var templateFiles embed.FS

var pageTemplates = template.Must(template.ParseFS(templateFiles, "pages.tmpl"))

// grant is an approved authorization request.
type grant struct {
	email         string
	clientID      string
	nonce         string
	codeChallenge string
	redirectURI   string
}

// serveAuthorization receives the sign-in form, whose URL still holds the authorization request.
func (i *Issuer) serveAuthorization(w http.ResponseWriter, r *http.Request) {
	redirectURI := r.FormValue("redirect_uri")
	parameters := url.Values{"state": {r.FormValue("state")}}
	if r.FormValue("decision") == "cancel" {
		parameters.Set("error", "access_denied")
	} else {
		parameters.Set("code", i.storeGrant(grant{
			email:         strings.TrimSpace(r.FormValue("email")),
			clientID:      r.FormValue("client_id"),
			nonce:         r.FormValue("nonce"),
			codeChallenge: r.FormValue("code_challenge"),
			redirectURI:   redirectURI,
		}))
	}
	if r.FormValue("response_mode") == "form_post" {
		writePage(w, "form-post", map[string]any{"RedirectURI": redirectURI, "Parameters": parameters})
		return
	}
	http.Redirect(w, r, redirectURI+"?"+parameters.Encode(), http.StatusSeeOther)
}

func (i *Issuer) storeGrant(approved grant) (code string) {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	code = rand.Text()
	i.grantByCode[code] = approved
	return code
}

func (i *Issuer) consumeGrant(code string) (approved grant, isFound bool) {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	approved, isFound = i.grantByCode[code]
	delete(i.grantByCode, code)
	return approved, isFound
}

func writePage(w http.ResponseWriter, templateName string, data any) {
	w.Header().Set("Content-Type", "text/html; charset=utf-8")
	_ = pageTemplates.ExecuteTemplate(w, templateName, data)
}
