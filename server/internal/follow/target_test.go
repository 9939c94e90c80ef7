package follow_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"dueout.app/server/internal/apperror"
	"dueout.app/server/internal/follow"
	"dueout.app/server/internal/model"
)

func TestFollowIDIsUUIDv5OfKindAndTargetID(t *testing.T) {
	require.Equal(t, "90348952-663b-592b-87e2-02f8cd1050c0", buildMovieTarget(438631).BuildFollowID())
}

func TestTargetDeterminesAcceptedCategories(t *testing.T) {
	expectedCategories := map[follow.Target][]model.Category{
		buildTitleTarget(model.MediaTypeMovie, ""): {model.CategoryMovie},
		buildTitleTarget(model.MediaTypeTV, ""):    {model.CategoryTV},
		buildTitleTarget(model.MediaTypeAlbum, ""): {model.CategoryMusic},
		buildTitleTarget(model.MediaTypeGame, ""):  {model.CategoryGame},
		buildTitleTarget(model.MediaTypeBook, ""):  {model.CategoryBook},
		buildPersonTarget(model.RoleDirector, ""):  {model.CategoryMovie, model.CategoryTV},
		buildPersonTarget(model.RoleActor, ""):     {model.CategoryMovie, model.CategoryTV},
		buildPersonTarget(model.RoleMusician, ""):  {model.CategoryMusic},
		buildPersonTarget(model.RoleAuthor, ""):    {model.CategoryBook},
	}
	f := newFreeUserFixture(t)
	for target, expected := range expectedCategories {
		t.Run(target.ID, func(t *testing.T) {
			var actual []model.Category
			for _, category := range []model.Category{model.CategoryMovie, model.CategoryTV, model.CategoryMusic, model.CategoryGame, model.CategoryBook} {
				target.Category = category
				if _, err := f.saveChange(f.buildChange(target)); err != nil {
					require.Equal(t, apperror.InvalidCategory, apperror.GetCode(err))
				} else {
					actual = append(actual, category)
				}
			}

			require.Equal(t, expected, actual)
		})
	}
}

func TestSaveFollowRejectsUnknownTarget(t *testing.T) {
	targetIDs := map[string]string{
		"absent id":      "film:999",
		"id of a person": "person:director",
		"different case": "FILM:1",
		"trailing space": "film:1 ",
	}
	f := newFreeUserFixture(t)
	for name, targetID := range targetIDs {
		t.Run(name, func(t *testing.T) {
			target := follow.Target{Kind: model.TargetKindItem, ID: targetID, Category: model.CategoryMovie}

			_, err := f.saveChange(f.buildChange(target))

			require.ErrorIs(t, err, follow.ErrUnknownTarget)
		})
	}
}

func TestFollowStaysEditableAfterPersonChangesRole(t *testing.T) {
	f := newPremiumUserFixture(t)
	target := buildPersonTarget(model.RoleActor, model.CategoryMovie)
	f.followTarget(target)
	require.NoError(t, f.db.Model(&model.Person{ID: target.ID}).Update("role", model.RoleMusician).Error)

	actual := f.followTarget(target, markMuted)

	require.False(t, actual.Notify)
}
