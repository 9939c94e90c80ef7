package search

import (
	"strings"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// buildPrefixCondition uses a range, in which % and _ are plain text. UTF-8 never contains 0xFF.
func buildPrefixCondition(column, prefix string) clause.Expr {
	return gorm.Expr("? BETWEEN ? AND ?", clause.Column{Name: column}, []byte(prefix), []byte(prefix+"\xff"))
}

func joinExpressions(expressions []clause.Expr, separator string) clause.Expr {
	var statements []string
	var parameters []any
	for _, expression := range expressions {
		statements = append(statements, expression.SQL)
		parameters = append(parameters, expression.Vars...)
	}
	return gorm.Expr(strings.Join(statements, separator), parameters...)
}
