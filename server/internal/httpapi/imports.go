package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"dueout.app/server/internal/apperror"
	"dueout.app/server/internal/model"
	"dueout.app/server/internal/openapi"
	"dueout.app/server/internal/sliceutil"
)

func (h *handler) StartImport(c *gin.Context) {
	var request openapi.ImportRequest
	if !bindJSON(c, &request) {
		return
	}
	input := model.ImportInput{ArtistNames: request.ArtistNames, PlaylistURL: request.PlaylistURL, ProfileID: request.ProfileID}
	job, err := h.Imports.StartJob(c.Request.Context(), getMember(c).User.ID, request.Kind, input)
	if err != nil {
		writeError(c, err)
		return
	}
	c.JSON(http.StatusAccepted, encodeImportJob(job))
}

func (h *handler) GetImport(c *gin.Context, jobID openapi.ResourceID) {
	job, err := h.Imports.GetJob(c.Request.Context(), getMember(c).User.ID, jobID)
	if err != nil {
		writeError(c, err)
		return
	}
	c.JSON(http.StatusOK, encodeImportJob(job))
}

func (h *handler) FollowImportSelection(c *gin.Context, jobID openapi.ResourceID) {
	var selection openapi.ImportSelection
	if !bindJSON(c, &selection) {
		return
	}
	summary, err := h.Imports.FollowSelection(c.Request.Context(), getMember(c).User.ID, jobID, selection.TargetIds)
	if err != nil {
		writeError(c, err)
		return
	}
	c.JSON(http.StatusOK, openapi.ImportSummary(summary))
}

func encodeImportJob(job model.ImportJob) openapi.ImportJob {
	return openapi.ImportJob{
		ID:         job.ID,
		Kind:       job.Kind,
		Status:     job.Status,
		Found:      job.Found,
		Added:      job.Added,
		Skipped:    job.Skipped,
		Error:      apperror.Code(job.Error),
		Candidates: sliceutil.Map(job.Candidates, encodeImportCandidate),
	}
}

func encodeImportCandidate(candidate model.ImportCandidate) openapi.ImportCandidate {
	return openapi.ImportCandidate{Name: candidate.Name, Status: candidate.Status, Matches: sliceutil.Map(candidate.Matches, encodeImportMatch)}
}

func encodeImportMatch(match model.ImportMatch) openapi.ImportMatch {
	return openapi.ImportMatch{
		ID:                   match.ID,
		Title:                match.Title,
		ImageURL:             match.ImageURL,
		WorkTitle:            match.WorkTitle,
		ReleaseDate:          match.ReleaseDate,
		ReleaseDatePrecision: match.ReleaseDatePrecision,
	}
}
