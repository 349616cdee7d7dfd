package visitors

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"walkround/server/api"
	"walkround/server/internal/access"
	"walkround/server/internal/apperror"
	"walkround/server/internal/calendar"
	"walkround/server/internal/model"
)

type visitorRow struct {
	model.Visitor
	CentreName string
	Timezone   string
}

// selectRows adds the columns of visitorRow to a query on visitors with the alias v.
func selectRows(query *gorm.DB) *gorm.DB {
	return query.Select("v.*, c.name AS centre_name, c.timezone").Joins("JOIN centres c ON c.id = v.centre_id")
}

func getVisitor(db *gorm.DB, actor access.Actor, visitorID uuid.UUID) (api.Visitor, error) {
	var row visitorRow
	err := selectRows(db.Table("visitors v")).Where(actor.CentreScope("v.centre_id")).Where("v.id = ?", visitorID).Take(&row).Error
	if err != nil {
		return api.Visitor{}, apperror.FromLookup(err, "visitor")
	}
	return row.toAPI(), nil
}

func (r visitorRow) toAPI() api.Visitor {
	return api.Visitor{
		ID: r.ID, CentreID: r.CentreID, CentreName: r.CentreName,
		Name: r.Name, Company: r.Company, Host: r.Host, Purpose: r.Purpose, Date: r.Date,
		TimeIn: calendar.Localize(r.TimeIn, r.Timezone), TimeOut: calendar.LocalizeOptional(r.TimeOut, r.Timezone),
		LoggedBy: r.LoggedBy, Version: r.Version,
	}
}
