package auth_test

import (
	"context"
	"crypto/sha256"
	"errors"
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"dueout.app/server/internal/apperror"
	"dueout.app/server/internal/model"
)

// incorrectCode has seven digits, so it never equals a generated code.
const incorrectCode = "0000000"

func rejectMail(context.Context, string, string) error {
	return errors.New("connection refused")
}

func (s *testService) exhaustDailyLimit() {
	s.t.Helper()
	for range 10 {
		s.requestCode(testEmail)
	}
}

func (s *testService) submitIncorrectCodes(attemptCount int) {
	s.t.Helper()
	for range attemptCount {
		requireErrorCode(s.t, s.submitCode(incorrectCode), apperror.InvalidCode)
	}
}

func TestCodesAreSixRandomDigits(t *testing.T) {
	service := newTestService(t)

	distinctCodes := map[string]bool{}
	for index := range 40 {
		distinctCodes[service.requestCode(fmt.Sprintf("user%d@example.com", index))] = true
	}

	require.Greater(t, len(distinctCodes), 35)
	for code := range distinctCodes {
		require.Regexp(t, `^\d{6}$`, code)
	}
}

func TestCodeIsStoredAsHash(t *testing.T) {
	service := newTestService(t)

	code := service.requestCode(testEmail)

	expectedHash := sha256.Sum256([]byte(testEmail + " " + code))
	require.Equal(t, expectedHash[:], listRows[model.EmailCode](service)[0].CodeHash)
}

func TestCodeRequestCreatesNoAccount(t *testing.T) {
	service := newTestService(t)

	service.requestCode(testEmail)

	require.Empty(t, listRows[model.User](service))
}

func TestCodeIsAcceptedWithSeparators(t *testing.T) {
	for _, format := range []string{"%s%s", "%s %s", "%s-%s", " %s%s\n", "%s\u00a0%s", "%s–%s", "\u200e%s%s"} {
		t.Run(format, func(t *testing.T) {
			service := newTestService(t)
			code := service.requestCode(testEmail)

			require.NoError(t, service.submitCode(fmt.Sprintf(format, code[:3], code[3:])))
		})
	}
}

func TestCodeOfAnotherAddressIsRejected(t *testing.T) {
	service := newTestService(t)
	code := service.requestCode("other@example.com")

	requireErrorCode(t, service.submitCode(code), apperror.InvalidCode)
}

func TestCodeIsAcceptedOnceUnderConcurrency(t *testing.T) {
	service := newTestService(t)
	code := service.requestCode(testEmail)

	countByCode := runConcurrently(20, func(int) error { return service.submitCode(code) })

	require.Equal(t, map[apperror.Code]int{successCode: 1, apperror.InvalidCode: 19}, countByCode)
}

func TestCodeIsAcceptedJustBeforeTenMinutes(t *testing.T) {
	service := newTestService(t)
	code := service.requestCode(testEmail)
	service.clock.Advance(10*time.Minute - time.Millisecond)

	require.NoError(t, service.submitCode(code))
}

func TestCodeExpiresAfterTenMinutes(t *testing.T) {
	service := newTestService(t)
	code := service.requestCode(testEmail)
	service.clock.Advance(10 * time.Minute)

	requireErrorCode(t, service.submitCode(code), apperror.InvalidCode)
}

func TestCodeIsAcceptedOnFifthAttempt(t *testing.T) {
	service := newTestService(t)
	code := service.requestCode(testEmail)
	service.submitIncorrectCodes(4)

	require.NoError(t, service.submitCode(code))
}

func TestCodeIsRejectedOnSixthAttempt(t *testing.T) {
	service := newTestService(t)
	code := service.requestCode(testEmail)
	service.submitIncorrectCodes(5)

	requireErrorCode(t, service.submitCode(code), apperror.InvalidCode)
}

func TestOnlyFiveConcurrentAttemptsAreCompared(t *testing.T) {
	service := newTestService(t)
	service.requestCode(testEmail)

	countByCode := runConcurrently(50, func(int) error { return service.submitCode(incorrectCode) })

	require.Equal(t, map[apperror.Code]int{apperror.InvalidCode: 50}, countByCode)
	require.Equal(t, 5, listRows[model.EmailCode](service)[0].AttemptCount)
}

func TestNewCodeInvalidatesEarlierCode(t *testing.T) {
	service := newTestService(t)
	earlierCode := service.requestCode(testEmail)
	service.requestCode(testEmail)

	requireErrorCode(t, service.submitCode(earlierCode), apperror.InvalidCode)
}

func TestNewCodeHasItsOwnAttempts(t *testing.T) {
	service := newTestService(t)
	service.requestCode(testEmail)
	service.submitIncorrectCodes(5)

	require.NoError(t, service.submitCode(service.requestCode(testEmail)))
}

func TestEleventhCodeWithinDayIsRejectedInAnySpelling(t *testing.T) {
	service := newTestService(t)
	service.exhaustDailyLimit()
	service.clock.Advance(day - time.Millisecond)

	err := service.SendEmailCode(t.Context(), " Sam@Example.COM ")

	requireErrorCode(t, err, apperror.CodeLimitReached)
}

func TestDailyLimitEndsAfterTwentyFourHours(t *testing.T) {
	service := newTestService(t)
	service.exhaustDailyLimit()
	service.clock.Advance(day)

	require.NoError(t, service.submitCode(service.requestCode(testEmail)))
}

func TestDailyLimitHoldsUnderConcurrencyOnEachDay(t *testing.T) {
	service := newTestService(t)

	for range 3 {
		countByCode := runConcurrently(50, func(int) error { return service.SendEmailCode(t.Context(), testEmail) })

		require.Equal(t, map[apperror.Code]int{successCode: 10, apperror.CodeLimitReached: 40}, countByCode)
		service.clock.Advance(day)
	}
}

func TestFailedDeliveriesDoNotCountTowardDailyLimit(t *testing.T) {
	service := newTestService(t)
	failingInstance := service.createInstance(rejectMail)
	for range 10 {
		requireErrorCode(t, failingInstance.SendEmailCode(t.Context(), testEmail), apperror.MailUnavailable)
	}

	require.NoError(t, service.SendEmailCode(t.Context(), testEmail))
}

func TestConcurrentFailedDeliveriesLeaveNoCode(t *testing.T) {
	service := newTestService(t)
	failingInstance := service.createInstance(rejectMail)

	countByCode := runConcurrently(8, func(int) error { return failingInstance.SendEmailCode(t.Context(), testEmail) })

	require.Equal(t, map[apperror.Code]int{apperror.MailUnavailable: 8}, countByCode)
	require.Empty(t, listRows[model.EmailCode](service))
}

func TestFailedDeliveryKeepsEarlierCodeValid(t *testing.T) {
	service := newTestService(t)
	earlierCode := service.requestCode(testEmail)
	requireErrorCode(t, service.createInstance(rejectMail).SendEmailCode(t.Context(), testEmail), apperror.MailUnavailable)

	require.NoError(t, service.submitCode(earlierCode))
}

func TestDeliveryCompletesAfterClientDisconnects(t *testing.T) {
	service := newTestService(t)
	requestCtx, cancelRequest := context.WithCancel(t.Context())
	var sentCode string
	instance := service.createInstance(func(ctx context.Context, _, code string) error {
		sentCode = code
		cancelRequest()
		return ctx.Err()
	})

	require.NoError(t, instance.SendEmailCode(requestCtx, testEmail))

	require.NoError(t, service.submitCode(sentCode))
}

func TestDeliveryDeadlinePrecedesRequestTimeout(t *testing.T) {
	var deadline time.Time
	instance := newTestService(t).createInstance(func(ctx context.Context, _, _ string) error {
		deadline, _ = ctx.Deadline()
		return nil
	})
	startTime := time.Now()

	require.NoError(t, instance.SendEmailCode(t.Context(), testEmail))

	require.WithinRange(t, deadline, startTime, time.Now().Add(8*time.Second))
}
