package apitest

import (
	"sync"

	"walkround/server/api"
	"walkround/server/internal/model"
)

// Login sends a sign-in request.
func (s *Server) Login(organisationCode, email, password string) Response {
	return s.Anonymous().Post("/auth/login", api.LoginInput{OrganisationCode: organisationCode, Email: email, Password: password})
}

// StartSession signs in a user that CreateUser created.
func (s *Server) StartSession(team Team, user model.User) api.Session {
	s.T.Helper()
	return Decode[api.Session](s.Login(team.Organisation.Code, *user.Email, Password))
}

// Refresh sends a refresh request.
func (s *Server) Refresh(refreshToken string) Response {
	return s.Anonymous().Post("/auth/refresh", api.RefreshTokenInput{RefreshToken: refreshToken})
}

// CountConcurrentStatuses runs send requestCount times at once, and counts the replies by status.
func CountConcurrentStatuses(requestCount int, send func(index int) Response) map[int]int {
	statuses := make([]int, requestCount)
	var requests sync.WaitGroup
	for index := range requestCount {
		requests.Go(func() { statuses[index] = send(index).Status })
	}
	requests.Wait()

	statusCounts := map[int]int{}
	for _, status := range statuses {
		statusCounts[status]++
	}
	return statusCounts
}
