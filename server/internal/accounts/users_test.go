package accounts_test

import (
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"

	"walkround/server/api"
	"walkround/server/internal/apitest"
)

func (f fixture) listUserNames(query url.Values) (names []string, nextCursor *string) {
	page := apitest.Decode[api.UserList](f.admin.Get("/admin/users?" + query.Encode()))
	for _, user := range page.Items {
		names = append(names, user.DisplayName)
	}
	return names, page.NextCursor
}

func TestListUsersPagesThroughOwnOrganisationByName(t *testing.T) {
	f := newFixture(t)
	f.CreateTeam()
	f.CreateUser(f.team.Organisation, api.RoleAdmin, "Asha Nair")
	f.CreateUser(f.team.Organisation, api.RoleAdmin, "bela Das")

	firstPage, cursor := f.listUserNames(url.Values{"limit": {"2"}})
	secondPage, lastCursor := f.listUserNames(url.Values{"cursor": {*cursor}})

	assert.Equal(t, []string{"Anita Rao", "Asha Nair"}, firstPage)
	assert.Equal(t, []string{"Asha Nair", "bela Das", "Meera Shah"}, secondPage)
	assert.Nil(t, lastCursor)
}

func TestUserSearchMatchesNameAndEmailLiterally(t *testing.T) {
	f := newFixture(t)
	otherTeam := f.CreateTeam()

	for search, expectedNames := range map[string][]string{
		" NAIR ":               {"Asha Nair"},
		*f.team.Manager.Email:  {"Meera Shah"},
		*otherTeam.Staff.Email: nil,
		"%":                    nil,
		"_":                    nil,
	} {
		names, _ := f.listUserNames(url.Values{"search": {search}})
		assert.Equal(t, expectedNames, names, search)
	}
}

func TestListUsersRunsSameStatementCountForMoreUsers(t *testing.T) {
	f := newFixture(t)
	expectedCount := f.CountStatements(func() { f.listUserNames(nil) })

	for range 10 {
		f.CreateUser(f.team.Organisation, api.RoleStaff, "Ravi Kumar", f.team.Centre)
	}

	assert.Equal(t, expectedCount, f.CountStatements(func() { f.listUserNames(nil) }))
}
