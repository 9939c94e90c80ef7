package auth

import (
	"context"
	"crypto/rand"
	"crypto/subtle"
	"errors"
	"fmt"
	"math/big"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dueout.app/server/internal/apperror"
	"dueout.app/server/internal/database"
	"dueout.app/server/internal/model"
)

const (
	emailCodeLifetime = 10 * time.Minute
	maxCodeAttempts   = 5
	maxCodesPerPeriod = 10
	codeQuotaPeriod   = 24 * time.Hour

	// mailTimeout leaves time to answer within the API's 9 s request timeout.
	mailTimeout = 7 * time.Second
	// codeDeliveryTimeout also covers the statements before and after the mail.
	codeDeliveryTimeout = mailTimeout + 2*time.Second
)

// EmailSignIn is a request to exchange an emailed code for a session.
type EmailSignIn struct {
	Email string
	Code  string
	// LinkToken is empty, or comes from an identity_link_required error for Email.
	LinkToken string
	// Preferences apply only to a new account, and may be nil.
	Preferences *model.Preferences
}

// SendEmailCode mails a code that replaces the address's earlier one. It never reads the users
// table, so neither its result nor its duration reveals whether the account exists.
func (s *Service) SendEmailCode(ctx context.Context, email string) error {
	email, err := NormalizeEmail(email)
	if err != nil {
		return err
	}
	// A client that disconnects during delivery must not cause a mail that the daily limit does not count.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), codeDeliveryTimeout)
	defer cancel()
	mailCtx, cancelMail := context.WithTimeout(ctx, mailTimeout)
	defer cancelMail()

	code, err := generateEmailCode()
	if err != nil {
		return err
	}
	quotaIndex, err := s.insertInactiveCode(ctx, email, code)
	if err != nil {
		return err
	}
	if err := s.mailSender.SendSignInCode(mailCtx, email, code); err != nil {
		deleteErr := s.deleteRows(ctx, &model.EmailCode{}, "email = ? AND quota_index = ?", email, quotaIndex)
		return errors.Join(apperror.New(apperror.MailUnavailable, "the mail server did not accept the message"), err, deleteErr)
	}
	return s.activateCode(ctx, email, quotaIndex)
}

// SignInWithEmailCode consumes the code and creates a session, and the account if it is new.
func (s *Service) SignInWithEmailCode(ctx context.Context, request EmailSignIn) (SignInResult, error) {
	email, err := NormalizeEmail(request.Email)
	if err != nil {
		return SignInResult{}, err
	}
	if request.LinkToken == "" {
		err = s.consumeEmailCode(ctx, email, request.Code)
	} else {
		err = s.linkIdentityWithEmailCode(ctx, request.LinkToken, email, request.Code)
	}
	if err != nil {
		return SignInResult{}, err
	}
	user, err := s.FindOrCreateUser(ctx, email, request.Preferences)
	if err != nil {
		return SignInResult{}, err
	}
	return s.signInUser(ctx, user)
}

// insertInactiveCode stores code under the first unused quota index of email and returns that index.
func (s *Service) insertInactiveCode(ctx context.Context, email, code string) (int, error) {
	db, now := s.db.WithContext(ctx), s.now()
	if err := s.deleteRows(ctx, &model.EmailCode{}, "email = ? AND created_at <= ?", email, now.Add(-codeQuotaPeriod)); err != nil {
		return 0, err
	}
	for quotaIndex := range maxCodesPerPeriod {
		row := model.EmailCode{Email: email, QuotaIndex: quotaIndex, CodeHash: hashEmailCode(email, code), CreatedAt: now}
		var isInserted bool
		err := database.RetryOnDeadlock(func() (err error) {
			isInserted, err = insertIfAbsent(db, &row)
			return err
		})
		if err != nil {
			return 0, fmt.Errorf("insert email code: %w", err)
		}
		if isInserted {
			return quotaIndex, nil
		}
	}
	return 0, apperror.New(apperror.CodeLimitReached, "email has reached the limit of %d codes a day", maxCodesPerPeriod)
}

// activateCode makes the code at quotaIndex the only active one of email.
func (s *Service) activateCode(ctx context.Context, email string, quotaIndex int) error {
	err := s.db.WithContext(ctx).Exec("UPDATE email_codes SET is_active = (quota_index = ?) WHERE email = ?", quotaIndex, email).Error
	if err != nil {
		return fmt.Errorf("activate email code: %w", err)
	}
	return nil
}

// consumeEmailCode counts one attempt on the active code of email, and deactivates it when code matches.
func (s *Service) consumeEmailCode(ctx context.Context, email, code string) error {
	isMatch := false
	// The row lock serializes concurrent attempts. A mismatch commits too, or it would not be counted.
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var row model.EmailCode
		err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).
			Where("email = ? AND is_active AND attempt_count < ?", email, maxCodeAttempts).
			Where("created_at > ?", s.now().Add(-emailCodeLifetime)).
			Take(&row).Error
		if err != nil {
			return err
		}
		isMatch = subtle.ConstantTimeCompare(row.CodeHash, hashEmailCode(email, normalizeCode(code))) == 1
		return tx.Exec("UPDATE email_codes SET attempt_count = attempt_count + 1, is_active = ? WHERE email = ? AND quota_index = ?",
			!isMatch, email, row.QuotaIndex).Error
	})
	if err != nil && !errors.Is(err, gorm.ErrRecordNotFound) {
		return fmt.Errorf("consume email code: %w", err)
	}
	if !isMatch {
		return apperror.New(apperror.InvalidCode, "code is incorrect, expired, used, or over its limit of %d attempts", maxCodeAttempts)
	}
	return nil
}

func generateEmailCode() (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return "", fmt.Errorf("generate email code: %w", err)
	}
	return fmt.Sprintf("%06d", number), nil
}

func hashEmailCode(email, code string) []byte {
	return hashSecret(email + " " + code)
}
