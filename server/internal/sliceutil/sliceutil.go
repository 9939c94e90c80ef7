// Package sliceutil holds the generic slice operations that the standard library lacks.
package sliceutil

// Map converts each element. The result is never nil, so it encodes as a JSON array.
func Map[Source, Target any](elements []Source, convertElement func(Source) Target) []Target {
	converted := make([]Target, len(elements))
	for index, element := range elements {
		converted[index] = convertElement(element)
	}
	return converted
}

// IndexBy returns the last element of each key.
func IndexBy[Element any, Key comparable](elements []Element, getKey func(Element) Key) map[Key]Element {
	elementsByKey := make(map[Key]Element, len(elements))
	for _, element := range elements {
		elementsByKey[getKey(element)] = element
	}
	return elementsByKey
}

// GroupBy returns the elements of each key, in their original order.
func GroupBy[Element any, Key comparable](elements []Element, getKey func(Element) Key) map[Key][]Element {
	groups := map[Key][]Element{}
	for _, element := range elements {
		key := getKey(element)
		groups[key] = append(groups[key], element)
	}
	return groups
}
