package demo

import (
	"github.com/google/uuid"

	"walkround/server/api"
)

func newTemplate(area api.Area, title string, isPhotoRequired bool, instructions string) api.TaskTemplateInput {
	return api.TaskTemplateInput{Area: area, Title: title, PhotoRequired: isPhotoRequired, Instructions: &instructions}
}

var morningHousekeeping = []api.TaskTemplateInput{
	newTemplate(api.AreaWashrooms, "Clean basins and mirrors", true,
		"Use the blue cloth for mirrors and the red one for basins. Dry the taps so they leave no marks."),
	newTemplate(api.AreaWashrooms, "Refill soap and paper", false, "Leave two spare rolls in each cubicle."),
	newTemplate(api.AreaWashrooms, "Mop and dry the floors", true, "Put the wet floor sign out first."),
	newTemplate(api.AreaPantry, "Clean the coffee machine", true, "Empty the drip tray and run the rinse cycle."),
	newTemplate(api.AreaPantry, "Restock tea and cups", false, ""),
	newTemplate(api.AreaCommonAreas, "Vacuum the lounge", false, "Move the side tables and put them back."),
	newTemplate(api.AreaCommonAreas, "Wipe desks and doors", false, ""),
	newTemplate(api.AreaCommonAreas, "Reset meeting rooms", false, "Wipe the whiteboards and push the chairs in."),
	newTemplate(api.AreaSoftServices, "Water the plants", false, "Only where the soil is dry."),
	newTemplate(api.AreaSoftServices, "Empty recycling bins", false, ""),
}

var pantryService = []api.TaskTemplateInput{
	newTemplate(api.AreaPantry, "Check the fridge temperature", false, "Report anything above 5 °C."),
	newTemplate(api.AreaPantry, "Run the dishwasher", false, ""),
	newTemplate(api.AreaPantry, "Wipe the counters", false, ""),
	newTemplate(api.AreaPantry, "Refill the fruit bowl", false, ""),
	newTemplate(api.AreaSoftServices, "Take out the food waste", false, ""),
}

var fridayDeepClean = []api.TaskTemplateInput{
	newTemplate(api.AreaWashrooms, "Descale taps and showers", true, "Leave the descaler on for five minutes."),
	newTemplate(api.AreaWashrooms, "Scrub the tiles", false, ""),
	newTemplate(api.AreaPantry, "Empty and clean the fridge", true, "Throw out anything without a name and date."),
	newTemplate(api.AreaCommonAreas, "Clean the glass partitions", false, ""),
	newTemplate(api.AreaCommonAreas, "Dust the blinds", false, ""),
}

func (s *seeder) createTaskSets() error {
	allCentreIDs := s.actors[meera].CentreIDs
	for _, taskSet := range []struct {
		name        string
		templates   []api.TaskTemplateInput
		assignments []api.AssignmentInput
	}{
		{"Morning housekeeping", morningHousekeeping, []api.AssignmentInput{{CentreIDs: allCentreIDs}}},
		{"Pantry service", pantryService, []api.AssignmentInput{
			s.buildAssignment("Deepa Kumar", 1, 2, 3, 4, 5, 6),
			s.buildAssignment("Farah Haddad", 1, 2, 3, 4, 5, 6),
		}},
		{"Friday deep clean", fridayDeepClean, []api.AssignmentInput{s.buildAssignment("Kwame Mensah", 5)}},
	} {
		created, err := s.services.TaskSets.CreateTaskSet(s.ctx, s.actors[meera], api.TaskSetInput{
			ClientID: uuid.New(), Name: taskSet.name, Templates: taskSet.templates,
		})
		if err != nil {
			return err
		}
		for _, assignment := range taskSet.assignments {
			assignment.ClientID = uuid.New()
			if _, err := s.services.TaskSets.CreateAssignments(s.ctx, s.actors[meera], created.ID, assignment); err != nil {
				return err
			}
		}
	}
	return nil
}

func (s *seeder) buildAssignment(staffName string, weekdays ...int) api.AssignmentInput {
	staff := s.actors[staffName]
	return api.AssignmentInput{CentreID: &staff.CentreIDs[0], UserIDs: []uuid.UUID{staff.UserID}, Weekdays: &weekdays}
}
