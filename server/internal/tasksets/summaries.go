package tasksets

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"walkround/server/api"
	"walkround/server/internal/access"
	"walkround/server/internal/model"
	"walkround/server/internal/tasks"
)

// ListTaskSets returns a summary of each of the organisation's sets, by name.
func (s *Service) ListTaskSets(ctx context.Context, actor access.Actor) (api.TaskSetList, error) {
	if err := actor.RequireManager(); err != nil {
		return api.TaskSetList{}, err
	}
	db := s.DB.WithContext(ctx)
	var taskSets []taskSetRow
	if err := queryTaskSetRows(db, actor, s.Now()).Order("lower(name), id").Find(&taskSets).Error; err != nil {
		return api.TaskSetList{}, fmt.Errorf("list task sets: %w", err)
	}
	taskSetIDs := queryTaskSets(db, actor).Select("id")

	var areaRows []struct {
		TaskSetID uuid.UUID
		Area      api.Area
		TaskCount int
	}
	err := db.Model(&model.TaskTemplate{}).Select("task_set_id, area, count(*) AS task_count").
		Where("task_set_id IN (?) AND archived_at IS NULL", taskSetIDs).
		Group("task_set_id, area").Order(tasks.AreaOrder).Find(&areaRows).Error
	if err != nil {
		return api.TaskSetList{}, fmt.Errorf("count templates: %w", err)
	}
	areaCountsBySet := map[uuid.UUID][]api.AreaCount{}
	for _, row := range areaRows {
		areaCountsBySet[row.TaskSetID] = append(areaCountsBySet[row.TaskSetID], api.AreaCount{Area: row.Area, TaskCount: row.TaskCount})
	}

	var assignments []model.Assignment
	err = queryCurrentAssignments(db, s.Now()).Select("task_set_id, centre_id, user_id, weekdays").
		Where("task_set_id IN (?)", taskSetIDs).Where(actor.CentreScope("centre_id")).Find(&assignments).Error
	if err != nil {
		return api.TaskSetList{}, fmt.Errorf("list assignments: %w", err)
	}
	assignmentsBySet := map[uuid.UUID][]model.Assignment{}
	for _, assignment := range assignments {
		assignmentsBySet[assignment.TaskSetID] = append(assignmentsBySet[assignment.TaskSetID], assignment)
	}

	list := api.TaskSetList{Items: make([]api.TaskSetSummary, len(taskSets))}
	for index, taskSet := range taskSets {
		list.Items[index] = buildSummary(taskSet, areaCountsBySet[taskSet.ID], assignmentsBySet[taskSet.ID])
	}
	return list, nil
}

func buildSummary(taskSet taskSetRow, areaCounts []api.AreaCount, assignments []model.Assignment) api.TaskSetSummary {
	summary := api.TaskSetSummary{
		ID: taskSet.ID, Name: taskSet.Name, Version: taskSet.Version, UpdatedAt: taskSet.UpdatedAt.UTC(),
		CanEdit: taskSet.CanEdit, AreaCounts: append([]api.AreaCount{}, areaCounts...), Weekdays: api.Weekdays{},
	}
	for _, areaCount := range areaCounts {
		summary.TaskCount += areaCount.TaskCount
	}

	wholeCentreIDs, personIDs := map[uuid.UUID]bool{}, map[uuid.UUID]bool{}
	for _, assignment := range assignments {
		if assignment.UserID == nil {
			wholeCentreIDs[assignment.CentreID] = true
		} else {
			personIDs[*assignment.UserID] = true
		}
		summary.Weekdays = append(summary.Weekdays, assignment.Weekdays...)
	}
	summary.WholeCentreCount, summary.PersonCount = len(wholeCentreIDs), len(personIDs)
	slices.Sort(summary.Weekdays)
	summary.Weekdays = slices.Compact(summary.Weekdays)
	return summary
}
