package follow

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dueout.app/server/internal/apperror"
	"dueout.app/server/internal/model"
	"dueout.app/server/internal/sliceutil"
)

// Target is a title or a person, with the category that its follow counts toward.
type Target struct {
	Kind     model.TargetKind
	ID       string
	Category model.Category
}

// BuildFollowID returns the UUIDv5 of "kind:id" in the URL namespace.
// Two devices that follow one target offline therefore write the same row.
func (t Target) BuildFollowID() string {
	return uuid.NewSHA1(uuid.NameSpaceURL, []byte(string(t.Kind)+":"+t.ID)).String()
}

var categoriesByTypeOrRole = map[string][]model.Category{
	string(model.MediaTypeMovie): {model.CategoryMovie},
	string(model.MediaTypeTV):    {model.CategoryTV},
	string(model.MediaTypeAlbum): {model.CategoryMusic},
	string(model.MediaTypeGame):  {model.CategoryGame},
	string(model.MediaTypeBook):  {model.CategoryBook},
	string(model.RoleDirector):   {model.CategoryMovie, model.CategoryTV},
	string(model.RoleActor):      {model.CategoryMovie, model.CategoryTV},
	string(model.RoleMusician):   {model.CategoryMusic},
	string(model.RoleAuthor):     {model.CategoryBook},
}

type entryKey struct {
	kind model.TargetKind
	id   string
}

// categoryIndex holds the categories that fit each catalog entry.
type categoryIndex map[entryKey][]model.Category

func loadCategoryIndex(db *gorm.DB, changes ...Change) (categoryIndex, error) {
	targetIDs := sliceutil.Map(changes, func(change Change) string { return change.Target.ID })
	var entries []struct {
		Kind       model.TargetKind
		ID         string
		TypeOrRole string
	}
	err := db.Raw(`
		SELECT 'item' AS kind, id, type AS type_or_role FROM media_items WHERE id IN ?
		UNION ALL
		SELECT 'person', id, role FROM people WHERE id IN ?`, targetIDs, targetIDs).Scan(&entries).Error
	if err != nil {
		return nil, fmt.Errorf("load follow targets: %w", err)
	}
	categories := make(categoryIndex, len(entries))
	for _, entry := range entries {
		categories[entryKey{entry.Kind, entry.ID}] = categoriesByTypeOrRole[entry.TypeOrRole]
	}
	return categories, nil
}

func (categories categoryIndex) validateTarget(target Target) error {
	expected, isKnown := categories[entryKey{target.Kind, target.ID}]
	if !isKnown {
		return ErrUnknownTarget
	}
	if !slices.Contains(expected, target.Category) {
		return apperror.New(apperror.InvalidCategory, "invalid category %q for targetId %q: expected one of %q", target.Category, target.ID, expected)
	}
	return nil
}
