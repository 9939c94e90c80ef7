package cataloggen

import (
	"math/rand/v2"
	"slices"
	"strings"

	"dueout.app/server/internal/model"
)

const minQueryLength = 2

// Query is a search as a user types it. Type is empty without a filter.
type Query struct {
	Text string
	Type model.EntryType
}

// BuildQuery returns the query at index. It looks for a uniformly chosen title or person by the
// start of the name, the whole name, one or two of its words, or the name with a typing error.
func (g Generator) BuildQuery(index int) Query {
	random := g.newRandom(queryStream, index)
	target := g.BuildTitle(random.IntN(g.TitleCount))
	if g.PersonCount > 0 && drawChance(random, 0.25) {
		target = g.BuildPerson(random.IntN(g.PersonCount))
	}
	name := strings.ToLower(target.Title + target.Name)

	query := Query{Text: drawQueryText(random, name)}
	if len([]rune(query.Text)) < minQueryLength {
		query.Text = name
	}
	if drawChance(random, 0.3) {
		query.Type = target.Type
	}
	return query
}

func drawQueryText(random *rand.Rand, name string) string {
	characters, words := []rune(name), strings.Fields(name)
	switch random.IntN(10) {
	case 0, 1, 2, 3:
		return string(characters[:min(len(characters), minQueryLength+random.IntN(len(characters)))])
	case 4:
		return drawElement(random, words)
	case 5:
		slices.Reverse(words)
		return strings.Join(words[:min(len(words), 2)], " ")
	case 6:
		characters[random.IntN(len(characters))] = 'a' + random.Int32N(26)
		return string(characters)
	default:
		return name
	}
}
