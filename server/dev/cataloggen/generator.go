// Package cataloggen generates a synthetic catalog of any size, and search queries for it.
// Each record depends only on the Generator's fields and its index.
package cataloggen

import (
	"bufio"
	"encoding/json"
	"fmt"
	"io"
	"math"
	"math/rand/v2"

	"dueout.app/server/internal/catalogfile"
	"dueout.app/server/internal/model"
)

// Each kind of value has its own random streams.
const (
	titleStream = iota
	personStream
	wordStream
	queryStream
)

// The type of a title and the role of a person repeat in these cycles.
var (
	mediaTypeCycle = []model.MediaType{"movie", "tv", "album", "game", "book", "movie", "album", "book", "movie", "album"}
	roleCycle      = []model.Role{"director", "actor", "author", "musician", "actor"}
)

// Generator describes one catalog.
type Generator struct {
	Seed        uint64
	TitleCount  int
	PersonCount int
	// Today separates past releases from upcoming ones.
	Today model.Date
}

// GetTitleID returns the id of the title at index.
func GetTitleID(index int) string { return fmt.Sprintf("title:%d", index) }

// GetPersonID returns the id of the person at index.
func GetPersonID(index int) string { return fmt.Sprintf("person:%d", index) }

// GetMediaType returns the type of the title at index.
func GetMediaType(index int) model.MediaType { return mediaTypeCycle[index%len(mediaTypeCycle)] }

// GetRole returns the role of the person at index.
func GetRole(index int) model.Role { return roleCycle[index%len(roleCycle)] }

// WriteCatalog writes every title and then every person as JSON Lines.
func (g Generator) WriteCatalog(output io.Writer) error {
	writer := bufio.NewWriter(output)
	encoder := json.NewEncoder(writer)
	for index := range g.TitleCount {
		if err := encoder.Encode(g.BuildTitle(index)); err != nil {
			return err
		}
	}
	for index := range g.PersonCount {
		if err := encoder.Encode(g.BuildPerson(index)); err != nil {
			return err
		}
	}
	return writer.Flush()
}

// BuildPerson returns the person at index.
func (g Generator) BuildPerson(index int) catalogfile.Record {
	random := g.newRandom(personStream, index)
	person := catalogfile.Record{
		ID:         GetPersonID(index),
		Type:       model.EntryTypePerson,
		Role:       GetRole(index),
		Name:       g.drawPersonName(random),
		Popularity: drawPopularity(random),
	}
	if isBand := person.Role == model.RoleMusician && drawChance(random, 0.4); isBand {
		person.Name = g.drawTitle(random)
	}
	if drawChance(random, 0.5) {
		person.ImageURL = fmt.Sprintf("https://images.example.com/people/%d.webp", index)
	}
	return person
}

func (g Generator) newRandom(stream, index int) *rand.Rand {
	// The multiplier spreads consecutive indexes over the generator's state.
	const goldenRatio = 0x9e3779b97f4a7c15
	return rand.New(rand.NewPCG(g.Seed, (uint64(index)<<8|uint64(stream))*goldenRatio))
}

func drawPopularity(random *rand.Rand) float32 {
	return float32(math.Round(1000*math.Pow(random.Float64(), 5)) / 10)
}

func drawChance(random *rand.Rand, probability float64) bool {
	return random.Float64() < probability
}

func drawElement[Element any](random *rand.Rand, elements []Element) Element {
	return elements[random.IntN(len(elements))]
}

// drawRank returns a Zipf-distributed rank below count. A larger offset flattens the first ranks.
func drawRank(random *rand.Rand, offset float64, count int) int {
	return int(rand.NewZipf(random, 1.02, offset, uint64(count-1)).Uint64())
}
