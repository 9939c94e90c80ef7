package wikidata

import (
	"cmp"
	"context"
	"slices"

	"dueout.app/server/internal/catalogfile"
	"dueout.app/server/internal/model"
)

// rolesByPrecedence decides between equally frequent roles.
var rolesByPrecedence = []model.Role{model.RoleDirector, model.RoleMusician, model.RoleAuthor, model.RoleActor}

// personCredit is one credit of a person. Those on skipped titles count toward the role too,
// so that it does not depend on Options.ReleasedAfter.
type personCredit struct {
	Role             model.Role
	IsTitleConverted bool
}

func (c *conversion) storeCredits(credits []credit, isTitleConverted bool) error {
	for _, titleCredit := range credits {
		if err := c.creditsByPerson.addValue(titleCredit.PersonID, personCredit{titleCredit.Role, isTitleConverted}); err != nil {
			return err
		}
	}
	return nil
}

func (c *conversion) writePeople(ctx context.Context) error {
	creditCursor, err := c.creditsByPerson.openCursor()
	if err != nil {
		return err
	}
	return c.forEachEntity(ctx, &c.people, func(person entity) error {
		credits, err := creditCursor.readGroup(person.ID)
		if err != nil {
			return err
		}
		record, cause := buildPersonRecord(person, credits)
		if cause != notSkipped {
			c.countSkipped(cause, 1)
			return nil
		}
		c.isWrittenPersonID[record.ID] = true
		return c.writeRecord(record)
	})
}

func buildPersonRecord(person entity, credits []personCredit) (catalogfile.Record, SkipCause) {
	if !slices.ContainsFunc(credits, func(candidate personCredit) bool { return candidate.IsTitleConverted }) {
		return catalogfile.Record{}, skipUncreditedPerson
	}
	record := catalogfile.Record{
		ID:         formatCatalogID(person.ID),
		Type:       model.EntryTypePerson,
		Popularity: computePopularity(person.SitelinkCount),
		Name:       person.Label,
		Role:       selectMostFrequentRole(credits),
	}
	return record, checkRecord(record)
}

func selectMostFrequentRole(credits []personCredit) model.Role {
	countByRole := map[model.Role]int{}
	for _, candidate := range credits {
		countByRole[candidate.Role]++
	}
	return slices.MaxFunc(rolesByPrecedence, func(a, b model.Role) int { return cmp.Compare(countByRole[a], countByRole[b]) })
}
