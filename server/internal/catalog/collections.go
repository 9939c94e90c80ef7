package catalog

import (
	"slices"

	"gorm.io/gorm"
)

func collectKeys[Element any](elements []Element, getKey func(Element) string) []string {
	keys := make([]string, len(elements))
	for index, element := range elements {
		keys[index] = getKey(element)
	}
	return keys
}

func indexByKey[Element any, Key comparable](elements []Element, getKey func(Element) Key) map[Key]Element {
	index := make(map[Key]Element, len(elements))
	for _, element := range elements {
		index[getKey(element)] = element
	}
	return index
}

func groupByKey[Element any, Key comparable](elements []Element, getKey func(Element) Key) map[Key][]Element {
	groups := map[Key][]Element{}
	for _, element := range elements {
		key := getKey(element)
		groups[key] = append(groups[key], element)
	}
	return groups
}

func sortDistinct(ids []string) []string {
	return slices.Compact(slices.Sorted(slices.Values(ids)))
}

// queryByIDs runs query, whose first parameter is a list of ids, on bounded chunks of ids.
// MySQL scans the whole table when an IN list exceeds the range optimizer's memory limit.
func queryByIDs[Row any](db *gorm.DB, query string, ids []string, otherParameters ...any) ([]Row, error) {
	var rows []Row
	for chunk := range slices.Chunk(sortDistinct(ids), statementRowCount) {
		chunkRows := make([]Row, 0, len(chunk))
		if err := db.Raw(query, append([]any{chunk}, otherParameters...)...).Find(&chunkRows).Error; err != nil {
			return nil, err
		}
		rows = append(rows, chunkRows...)
	}
	return rows, nil
}
