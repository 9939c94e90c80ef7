package notification

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"gorm.io/gorm"

	"dueout.app/server/internal/model"
	"dueout.app/server/internal/sliceutil"
)

// maxFailedBatchCount consecutive batches of which nothing was accepted indicate an outage.
// The rest of the queue then waits for the next pass.
const maxFailedBatchCount = 2

// batchResult is the outcome of a batch, over all the requests that it was split into.
type batchResult struct {
	sentCount    int
	unknownCount int
	// invalidTokens has one element for each message.
	invalidTokens    []string
	failedDeliveries []delivery
	lastErr          error
}

// dispatcher sends the queue for one pass.
type dispatcher struct {
	*Service
	summary          Summary
	failedBatchCount int
	lastSendErr      error
}

func (s *Service) dispatchMessages(ctx context.Context) (Summary, error) {
	lastID, err := getLastMessageID(s.db.WithContext(ctx))
	d := dispatcher{Service: s}
	for hasMore := lastID > 0; hasMore && err == nil && d.failedBatchCount < maxFailedBatchCount; {
		hasMore, err = d.dispatchBatch(ctx, lastID)
	}
	return d.summary, errors.Join(err, d.lastSendErr)
}

// dispatchBatch commits the removal of a batch before it sends it, so a crash cannot cause a duplicate.
func (d *dispatcher) dispatchBatch(ctx context.Context, lastID int64) (hasMore bool, err error) {
	var deliveries []delivery
	var expiredCount int
	err = d.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		deliveries, expiredCount, err = dequeueBatch(tx, lastID, d.now())
		return err
	})
	if err != nil {
		return false, fmt.Errorf("dequeue messages: %w", err)
	}
	d.summary.ExpiredCount += expiredCount
	if len(deliveries) == 0 {
		return expiredCount > 0, nil
	}

	var result batchResult
	d.sendDeliveries(ctx, deliveries, &result)
	d.recordResult(result)
	// The batch has left the queue, so its result is stored during a shutdown too.
	db := d.db.WithContext(context.WithoutCancel(ctx))
	return true, errors.Join(requeueDeliveries(db, result.failedDeliveries), deleteTokens(db, result.invalidTokens))
}

// sendDeliveries halves a rejected batch until the rejected messages are isolated.
func (d *dispatcher) sendDeliveries(ctx context.Context, deliveries []delivery, result *batchResult) {
	if ctx.Err() != nil {
		result.failedDeliveries = append(result.failedDeliveries, deliveries...)
		return
	}
	messages := sliceutil.Map(deliveries, func(delivery delivery) Message { return delivery.message })
	// Canceling a request in progress would make its outcome unknown.
	invalidTokens, err := d.sender.SendMessages(context.WithoutCancel(ctx), messages)

	switch {
	case err == nil:
		for _, message := range messages {
			if slices.Contains(invalidTokens, message.Token) {
				result.invalidTokens = append(result.invalidTokens, message.Token)
			} else {
				result.sentCount++
			}
		}
	case errors.Is(err, ErrBatchRejected) && len(deliveries) > 1:
		middleIndex := len(deliveries) / 2
		d.sendDeliveries(ctx, deliveries[:middleIndex], result)
		d.sendDeliveries(ctx, deliveries[middleIndex:], result)
	case errors.Is(err, ErrBatchRejected), errors.Is(err, ErrReceiverUnavailable):
		result.failedDeliveries = append(result.failedDeliveries, deliveries...)
		result.lastErr = err
	default:
		result.unknownCount += len(deliveries)
		result.lastErr = err
	}
}

func (d *dispatcher) recordResult(result batchResult) {
	d.summary.SentCount += result.sentCount
	d.summary.RetryCount += len(result.failedDeliveries)
	d.summary.UnknownCount += result.unknownCount
	d.summary.InvalidTokenCount += len(result.invalidTokens)
	if result.lastErr != nil {
		d.lastSendErr = fmt.Errorf("send messages: %w", result.lastErr)
	}
	if result.sentCount+len(result.invalidTokens) == 0 {
		d.failedBatchCount++
	} else {
		d.failedBatchCount = 0
	}
}

func deleteTokens(db *gorm.DB, tokens []string) error {
	if len(tokens) == 0 {
		return nil
	}
	if err := db.Delete(&model.DeviceToken{}, "token IN ?", tokens).Error; err != nil {
		return fmt.Errorf("delete invalid device tokens: %w", err)
	}
	return nil
}
