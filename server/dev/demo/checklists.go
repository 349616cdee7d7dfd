package demo

import (
	"time"

	"github.com/google/uuid"

	"walkround/server/api"
	"walkround/server/internal/access"
	"walkround/server/internal/calendar"
	"walkround/server/internal/localdate"
	"walkround/server/internal/model"
)

var photoNameByArea = map[api.Area]string{
	api.AreaWashrooms:    "washroom",
	api.AreaPantry:       "pantry",
	api.AreaCommonAreas:  "lounge",
	api.AreaSoftServices: "lounge",
}

// getShift returns when work starts and ends at centre, daysAgo days before its current date.
// Today's shift ends at the real time at the latest, and starts early enough to hold some work.
func (s *seeder) getShift(centre model.Centre, daysAgo int) (start, end time.Time) {
	location := calendar.MustLoadLocation(centre.Timezone)
	date := localdate.FromTime(s.endTime.In(location)).AddDays(-daysAgo)
	start, end = date.AtHour(8, location), date.AtHour(14, location)
	if end.After(s.endTime) {
		end = s.endTime
	}
	if end.Sub(start) < time.Hour {
		start = date.StartIn(location)
	}
	return start, end
}

func (s *seeder) scheduleChecklists() {
	for _, person := range people {
		if person.role != api.RoleStaff {
			continue
		}
		for daysAgo := range historyDayCount + 1 {
			start, end := s.getShift(s.centres[person.centres[0]], daysAgo)
			donePercent := min(100, 65+s.random.IntN(55))
			if daysAgo == 0 {
				donePercent = person.todayPercent
			}
			s.schedule(end, func() error { return s.completeTasks(s.actors[person.name], donePercent, start) })
		}
	}
}

// completeTasks ticks donePercent of the current checklist, at times from start to the simulated time.
func (s *seeder) completeTasks(staff access.Actor, donePercent int, start time.Time) error {
	checklist, err := s.services.Tasks.GetChecklist(s.ctx, staff)
	if err != nil {
		return err
	}
	tasks := checklist.Days[0].Tasks
	end := s.clock
	doneCount := len(tasks) * donePercent / 100
	for index, task := range tasks[:doneCount] {
		s.clock = start.Add(time.Duration(float64(end.Sub(start)) * (float64(index) + s.random.Float64()) / float64(doneCount)))
		completion := api.TaskCompletionInput{ClientID: uuid.New(), CompletedAt: s.clock}
		if task.PhotoRequired {
			if completion.PhotoKey, err = s.getPhotoKey(staff, photoNameByArea[task.Area]); err != nil {
				return err
			}
		}
		if _, err := s.services.Tasks.CompleteTask(s.ctx, staff, task.ID, completion); err != nil {
			return err
		}
	}
	return nil
}
