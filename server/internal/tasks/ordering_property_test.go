package tasks_test

import (
	"fmt"
	"math/rand/v2"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"walkround/server/api"
	"walkround/server/internal/apitest"
)

// taskState is the part of a task that must not depend on the order in which actions arrive.
type taskState struct {
	CompletedAt     *time.Time
	PhotoAttachedAt *time.Time
	ClientID        *uuid.UUID
	PhotoKey        *uuid.UUID
}

// buildRandomActions returns functions that each send one fixed action. Few distinct times force ties.
func buildRandomActions(f fixture, task api.DailyTask, random *rand.Rand) []func() apitest.Response {
	path := getTaskPath(task)
	actions := make([]func() apitest.Response, 6)
	for index := range actions {
		clientID := uuid.NewSHA1(uuid.Nil, fmt.Append(nil, random.Uint64()))
		actedAt, photoKey := getTimeBeforeStart(random.IntN(4)), f.CreatePhotoRow(f.team.Staff)
		choices := []func() apitest.Response{
			func() apitest.Response {
				return f.staff.Post(path+"/complete", api.TaskCompletionInput{ClientID: clientID, CompletedAt: actedAt})
			},
			func() apitest.Response {
				return f.staff.Post(path+"/complete", api.TaskCompletionInput{ClientID: clientID, CompletedAt: actedAt, PhotoKey: &photoKey})
			},
			func() apitest.Response {
				return f.staff.Post(path+"/undo", api.TaskUndoInput{ClientID: clientID, UndoneAt: actedAt})
			},
			func() apitest.Response {
				return f.staff.Put(path+"/photo", api.TaskPhotoInput{ClientID: clientID, AttachedAt: actedAt, PhotoKey: photoKey})
			},
		}
		actions[index] = choices[random.IntN(len(choices))]
	}
	return actions
}

// deliverActions resets the task, sends every action at least once in a random order, and returns the final state.
func deliverActions(f fixture, task api.DailyTask, actions []func() apitest.Response, random *rand.Rand) taskState {
	f.Exec(`UPDATE daily_tasks SET completed_at = NULL, status_changed_at = NULL, status_client_id = NULL,
		photo_key = NULL, photo_attached_at = NULL, photo_client_id = NULL`)
	f.Exec("UPDATE daily_progress SET done_count = 0")
	f.Exec("DELETE FROM task_events")

	deliveries := slices.Clone(actions)
	for range random.IntN(len(actions)) {
		deliveries = append(deliveries, actions[random.IntN(len(actions))])
	}
	for _, index := range random.Perm(len(deliveries)) {
		deliveries[index]().RequireStatus(http.StatusOK)
	}

	f.AssertProgressMatchesTasks()
	result := decodeTask(f.staff.Get(getTaskPath(task)))
	return taskState{result.CompletedAt, result.PhotoAttachedAt, result.ClientID, result.PhotoKey}
}

func TestAnyOrderAndRepetitionOfActionsEndsInSameState(t *testing.T) {
	f := newFixture(t, 1)
	task := f.staff.LoadTodayTasks()[0]
	f.Clock.Advance(72 * time.Hour)

	for seed := range uint64(12) {
		random := rand.New(rand.NewPCG(seed, 0))
		actions := buildRandomActions(f, task, random)
		expectedState := deliverActions(f, task, actions, random)

		for range 3 {
			require.Equal(t, expectedState, deliverActions(f, task, actions, random), "seed %d", seed)
		}
	}
}
