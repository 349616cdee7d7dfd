package tasksets

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"walkround/server/api"
	"walkround/server/internal/input"
	"walkround/server/internal/model"
)

const maxTemplateCount = 200

// content is the validated name and templates of a task set.
type content struct {
	name      string
	templates []api.TaskTemplateInput
}

// parseContent trims and validates a set's text. Each returned template has non-nil Instructions.
func parseContent(name string, templates []api.TaskTemplateInput) (content, error) {
	var validator input.Validator
	parsed := content{name: validator.RequireText("name", name, input.MaxShortText)}
	if len(templates) == 0 {
		validator.Reject("templates", api.FieldErrorRequired)
	}
	if len(templates) > maxTemplateCount {
		validator.Reject("templates", api.FieldErrorTooLong)
		return parsed, validator.Err()
	}
	for index, template := range templates {
		path := fmt.Sprintf("templates.%d.", index)
		template.Title = validator.RequireText(path+"title", template.Title, input.MaxShortText)
		template.Instructions = new(validator.AllowText(path+"instructions", template.Instructions, input.MaxLongText))
		parsed.templates = append(parsed.templates, template)
	}
	return parsed, validator.Err()
}

// saveTemplates makes templates the set's only active ones, and reports whether anything changed.
// Templates are archived, never deleted, since daily tasks refer to them.
func saveTemplates(tx *gorm.DB, taskSetID uuid.UUID, templates []api.TaskTemplateInput, now time.Time) (hasChanged bool, err error) {
	var storedTemplates []model.TaskTemplate
	if err := tx.Where("task_set_id = ?", taskSetID).Find(&storedTemplates).Error; err != nil {
		return false, fmt.Errorf("load templates of task set %s: %w", taskSetID, err)
	}
	unusedByID := make(map[uuid.UUID]model.TaskTemplate, len(storedTemplates))
	for _, stored := range storedTemplates {
		unusedByID[stored.ID] = stored
	}

	var changedTemplates []model.TaskTemplate
	for index, template := range templates {
		var stored model.TaskTemplate
		if template.ID != nil {
			stored = unusedByID[*template.ID]
			delete(unusedByID, *template.ID)
		}
		updated := model.TaskTemplate{
			ID: stored.ID, TaskSetID: taskSetID, Area: template.Area, Title: template.Title,
			Instructions: *template.Instructions, SortOrder: index,
			PhotoRequiredSince: getPhotoRequiredSince(stored, template.PhotoRequired, now),
		}
		if updated.ID == uuid.Nil {
			updated.ID = uuid.New()
		}
		if updated != stored {
			changedTemplates = append(changedTemplates, updated)
		}
	}
	for _, unused := range unusedByID {
		if unused.ArchivedAt == nil {
			unused.ArchivedAt = &now
			changedTemplates = append(changedTemplates, unused)
		}
	}

	if len(changedTemplates) == 0 {
		return false, nil
	}
	if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(changedTemplates).Error; err != nil {
		return false, fmt.Errorf("save templates of task set %s: %w", taskSetID, err)
	}
	return true, nil
}

// getPhotoRequiredSince returns the column's value after a save. stored is the zero value for a new template.
func getPhotoRequiredSince(stored model.TaskTemplate, isRequired bool, now time.Time) *time.Time {
	switch {
	case !isRequired:
		return nil
	case stored.ID == uuid.Nil:
		return new(time.Unix(0, 0))
	case stored.PhotoRequiredSince != nil:
		return stored.PhotoRequiredSince
	default:
		return new(now.Truncate(time.Millisecond))
	}
}
