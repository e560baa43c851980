import { z } from 'zod';

export const errorCodeSchema = z
  .enum([
    // Any request
    'validation_failed',
    'malformed_request',
    'payload_too_large',
    'not_found',
    'rate_limited',
    'service_unavailable',
    'internal_error',
    // Any field
    'required',
    'too_long',
    'invalid_value',
    // Access
    'unauthenticated',
    'consent_required',
    'membership_required',
    'approval_required',
    'head_required',
    'manager_required',
    'author_required',
    'home_control_unavailable',
    'feature_unavailable',
    // Accounts
    'invalid_email',
    'password_too_short',
    'invalid_code_format',
    'invalid_credentials',
    'invalid_password',
    'invalid_verification_code',
    'mail_unavailable',
    'consent_not_published',
    'consent_version_outdated',
    // Households
    'invalid_registration_code',
    'already_linked',
    'complex_mismatch',
    'head_transfer_required',
    'move_out_confirmation_required',
    // Devices
    'device_offline',
    'capability_unsupported',
    'value_out_of_range',
    'gas_unlock_forbidden',
    // Visitor cars
    'invalid_plate',
    'date_in_past',
    'hours_reversed',
    'hours_in_past',
    'reservation_limit_reached',
    'reservation_overlaps',
    'reservation_not_cancellable',
    // Automations
    'too_many_conditions',
    'too_many_actions',
    'conditions_required',
    'actions_required',
    'weekdays_required',
    'multiple_instant_conditions',
    'contradictory_conditions',
    'manual_condition_combined',
    'automation_limit_reached',
    'automation_needs_edit',
    'automation_running',
    'run_interval_not_elapsed',
    // Feed
    'too_many_images',
    'invalid_image',
    'image_too_large',
    'image_unavailable',
    // Facilities
    'slot_full',
    'slot_in_past',
    'slot_not_offered',
    'slot_already_booked',
    'slot_exceeds_opening_hours',
    'weekly_limit_reached',
    'booking_started',
    // Votes
    'vote_closed',
    'vote_has_ballots',
    'invalid_option',
    'invalid_option_count',
    'duplicate_options',
    'close_time_in_past',
  ])
  .meta({ id: 'ErrorCode' });

const fieldErrorSchema = z
  .object({ path: z.string(), code: errorCodeSchema, message: z.string() })
  .meta({ id: 'FieldError' });

export const errorBodySchema = z
  .object({
    code: errorCodeSchema,
    message: z.string(),
    fields: z.array(fieldErrorSchema).optional(),
    retryAfterSeconds: z.int().optional(),
  })
  .meta({ id: 'ErrorBody' });

export type ErrorCode = z.infer<typeof errorCodeSchema>;
export type ErrorBody = z.infer<typeof errorBodySchema>;

export class DomainError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: Pick<ErrorBody, 'fields' | 'retryAfterSeconds'> = {},
  ) {
    super(message);
  }
}

export class UnauthenticatedError extends DomainError {
  constructor(message: string) {
    super('unauthenticated', message);
  }
}

export class NotFoundError extends DomainError {
  constructor(resourceName: string, resourceId: string) {
    super('not_found', `${resourceName} ${resourceId} was not found`);
  }
}

export class ForbiddenError extends DomainError {}
export class ConflictError extends DomainError {}
export class PayloadTooLargeError extends DomainError {}
export class ValidationError extends DomainError {}
export class RateLimitError extends DomainError {}
export class UnavailableError extends DomainError {}

export class FieldValidationError extends ValidationError {
  constructor(path: string, code: ErrorCode, message: string) {
    super(code, message, { fields: [{ path, code, message }] });
  }
}
