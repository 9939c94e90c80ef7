package cataloggen

import (
	"math/rand/v2"
	"strings"
)

const (
	vocabularySize = 200_000
	givenNameCount = 5000
	surnameCount   = 60_000
)

var (
	frequentWords = strings.Fields(`love man life night world live last story day time black war house girl blue dead
		dark king music new little death city heart secret home star red good great lost book dream fire blood white
		american summer road moon light one two big best wild christmas woman sun river game first song island`)
	connectives = []string{"of", "of", "of the", "and", "and the", "in", "in the", "to", "for", "on", "&"}

	onsets = strings.Fields("b b c c d d f g h j k l l m m n p p r r s s s t t v w z br ch cl cr dr fl fr gr pl pr sh sp st th tr")
	nuclei = strings.Fields("a a a a a e e e e e i i i i o o o o u u y ai ea ee oo ou é")
	codas  = []string{"", "", "", "", "", "", "n", "n", "r", "r", "l", "s", "t", "m", "d", "ng", "st", "ck"}

	titleWordCounts = []int{1, 1, 1, 2, 2, 2, 2, 2, 3, 3, 3, 4, 5}
)

// getWord returns the word at rank: an English word for the first ranks, and then invented ones.
func (g Generator) getWord(rank int) string {
	if rank < len(frequentWords) {
		return frequentWords[rank]
	}
	random := g.newRandom(wordStream, rank)
	syllableCount := 2 + random.IntN(2)
	if rank < 2000 {
		syllableCount--
	}
	var word strings.Builder
	for range syllableCount {
		word.WriteString(drawElement(random, onsets) + drawElement(random, nuclei) + drawElement(random, codas))
	}
	return word.String()
}

func (g Generator) drawWord(random *rand.Rand) string {
	return g.getWord(drawRank(random, 15, vocabularySize))
}

func (g Generator) drawTitle(random *rand.Rand) string {
	var words []string
	if drawChance(random, 0.2) {
		words = append(words, "The")
	}
	for index := range drawElement(random, titleWordCounts) {
		if index > 0 && drawChance(random, 0.2) {
			words = append(words, drawElement(random, connectives))
		}
		word := capitalizeWord(g.drawWord(random))
		if drawChance(random, 0.02) {
			word += "-" + capitalizeWord(g.drawWord(random))
		} else if drawChance(random, 0.02) {
			word += "’s"
		}
		words = append(words, word)
	}
	if drawChance(random, 0.05) {
		words = append(words, drawElement(random, []string{"2", "3", "II", "Vol. 1", "Vol. 2"}))
	}
	return strings.Join(words, " ")
}

func (g Generator) drawPersonName(random *rand.Rand) string {
	givenName := g.getWord(vocabularySize + drawRank(random, 8, givenNameCount))
	surname := g.getWord(vocabularySize + givenNameCount + drawRank(random, 40, surnameCount))
	return capitalizeWord(givenName) + " " + capitalizeWord(surname)
}

func drawOverview(random *rand.Rand) string {
	words := make([]string, 15+random.IntN(40))
	for index := range words {
		words[index] = drawElement(random, frequentWords)
	}
	return capitalizeWord(strings.Join(words, " ")) + "."
}

func capitalizeWord(word string) string {
	return strings.ToUpper(word[:1]) + word[1:]
}
