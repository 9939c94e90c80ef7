package catalog_test

import (
	"fmt"
	"math/rand/v2"
	"testing"

	"github.com/stretchr/testify/require"

	"dueout.app/server/internal/catalog"
	"dueout.app/server/internal/catalogfile"
	"dueout.app/server/internal/catalogtest"
	"dueout.app/server/internal/model"
)

const idCountPerKind = 4

func drawPerson(random *rand.Rand) catalogfile.Record {
	role := []model.Role{model.RoleActor, model.RoleDirector}[random.IntN(2)]
	person := catalogtest.BuildPerson(fmt.Sprintf("person:%d", random.IntN(idCountPerKind)), fmt.Sprintf("Name %d", random.IntN(2)), role)
	person.ImageURL = []string{"", "/portrait.webp"}[random.IntN(2)]
	person.Popularity = float32(random.IntN(2))
	return person
}

func drawRecord(random *rand.Rand) catalogfile.Record {
	if random.IntN(2) == 0 {
		return drawPerson(random)
	}
	people := make([]catalogfile.Record, random.IntN(4))
	for index := range people {
		people[index] = drawPerson(random)
	}
	date := []model.Date{"", "2020-01-01", "2027-02-01", "2027-03-01"}[random.IntN(4)]
	return buildMovie(fmt.Sprintf("film:%d", random.IntN(idCountPerKind)), date, people...)
}

// The client keeps one result for each target, and replaces it when a lookup returns that target.
func TestIncrementalLookupsConvergeWithFullLookups(t *testing.T) {
	for seed := range uint64(3) {
		f, random := newFixture(t), rand.New(rand.NewPCG(seed, 0))
		cache := map[string]catalog.LookupResult{}

		for step := range 30 {
			f.importRecords(drawRecord(random))

			for range 4 {
				id := drawRecord(random).ID
				actual := f.lookUpSince(cache[id].Revision, id)
				if len(actual.Items)+len(actual.People) == 0 {
					actual.Items, actual.People = cache[id].Items, cache[id].People
				}
				cache[id] = actual

				expected := f.lookUpIDs(id)
				require.ElementsMatch(t, expected.Items, actual.Items, "seed %d, step %d, id %s", seed, step, id)
				require.ElementsMatch(t, expected.People, actual.People, "seed %d, step %d, id %s", seed, step, id)
			}
		}
	}
}
