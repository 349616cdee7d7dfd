package accounts

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"walkround/server/api"
	"walkround/server/internal/access"
	"walkround/server/internal/auth"
	"walkround/server/internal/mail"
	"walkround/server/internal/model"
)

// passwordIssue is a reply whose side effects wait for the commit.
type passwordIssue struct {
	reply            api.IssuedPassword
	organisationName string
}

// ResetPassword issues a temporary password and ends the user's sessions. A replay issues a new
// one, unless the user has since chosen their own.
func (s *Service) ResetPassword(ctx context.Context, actor access.Actor, userID, clientID uuid.UUID) (api.IssuedPassword, error) {
	if err := actor.RequireAdmin(); err != nil {
		return api.IssuedPassword{}, err
	}
	password, err := auth.NewTemporaryPassword(s.PasswordCost, s.Now())
	if err != nil {
		return api.IssuedPassword{}, err
	}
	var issue passwordIssue
	err = s.runWrite(ctx, actor, clientID, func(tx *gorm.DB, isReplay bool) error {
		user, err := getUser(tx.Clauses(forUpdate), actor, userID)
		if err != nil {
			return err
		}
		issue, err = s.issuePassword(tx, user, password, !isReplay || user.TemporaryPasswordExpiresAt != nil)
		return err
	})
	if err != nil {
		return api.IssuedPassword{}, err
	}
	s.Events.Publish(buildOrganisationEvents(actor, api.EventTypeUsers)...)
	return s.deliverPassword(issue), nil
}

// issuePassword builds the reply for user, and with shouldReplace first makes password theirs.
func (s *Service) issuePassword(tx *gorm.DB, user model.User, password auth.TemporaryPassword, shouldReplace bool) (passwordIssue, error) {
	organisation, err := auth.GetOrganisation(tx, user.OrganisationID)
	if err != nil {
		return passwordIssue{}, err
	}
	reply := api.IssuedPassword{OrganisationCode: organisation.Code}
	if shouldReplace {
		if err := auth.SetTemporaryPassword(tx, &user, password); err != nil {
			return passwordIssue{}, err
		}
		reply.TemporaryPassword = &password.Text
	}
	reply.User, err = auth.BuildProfile(tx, user, s.Now())
	return passwordIssue{reply: reply, organisationName: organisation.Name}, err
}

// deliverPassword closes the streams of the ended sessions, queues the mail and returns the reply.
func (s *Service) deliverPassword(issue passwordIssue) api.IssuedPassword {
	reply := issue.reply
	if reply.TemporaryPassword != nil {
		s.Events.Disconnect(reply.User.ID)
		reply.EmailQueued = reply.User.Active && s.Queue.EnqueueMail(buildPasswordMessage(issue))
	}
	return reply
}

func buildPasswordMessage(issue passwordIssue) mail.Message {
	user := issue.reply.User
	subject := "Your Walkround password was reset"
	introduction := fmt.Sprintf("An administrator at %s has reset your Walkround password.", issue.organisationName)
	if user.Invited {
		subject = "Your Walkround login for " + issue.organisationName
		introduction = fmt.Sprintf("%s has created a Walkround login for you.", issue.organisationName)
	}
	return mail.Message{
		To:      user.Email,
		Subject: subject,
		Body: fmt.Sprintf(`Hello %s,

%s Open the app and sign in with:

Organisation code: %s
Email: %s
Temporary password: %s

This password works for %d days. You will choose your own when you sign in.
`, user.DisplayName, introduction, issue.reply.OrganisationCode, user.Email, *issue.reply.TemporaryPassword, auth.TemporaryPasswordDays),
	}
}
