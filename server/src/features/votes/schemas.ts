import { z } from 'zod';
import {
  createPageSchema,
  timeCursorQuerySchema,
} from '../../db/pagination.ts';
import { inputLimits } from '../../inputLimits.ts';
import {
  allowNull,
  calendarDateSchema,
  idSchema,
  timeOfDaySchema,
} from '../../schemas/common.ts';
import { describeIssue } from '../../schemas/parseInput.ts';
import { createTextSchema } from '../../schemas/text.ts';

const { minVoteOptionCount, voteOptionCount } = inputLimits;
const voteStatusSchema = z.enum(['open', 'closed']);

export const voteParamsSchema = z.object({ voteId: idSchema });
export const voteQuerySchema = timeCursorQuerySchema.extend({
  status: voteStatusSchema,
});

export const voteInputSchema = z
  .object({
    title: createTextSchema(inputLimits.voteTitleLength),
    description: createTextSchema(inputLimits.voteDescriptionLength, {
      allowEmpty: true,
      multiline: true,
    }),
    options: z
      .array(createTextSchema(inputLimits.voteOptionLength))
      .refine(
        options =>
          options.length >= minVoteOptionCount &&
          options.length <= voteOptionCount,
        describeIssue(
          'invalid_option_count',
          `Must have ${minVoteOptionCount} to ${voteOptionCount} items`,
        ),
      )
      .refine(
        options =>
          options.includes('') || new Set(options).size === options.length,
        describeIssue('duplicate_options', 'Must not contain duplicates'),
      ),
    closeDate: calendarDateSchema.meta({
      description: "In the complex's time zone.",
    }),
    closeTime: timeOfDaySchema,
  })
  .meta({ id: 'VoteInput' });

export const ballotInputSchema = z
  .object({
    optionIndex: z.int(),
    optionText: z.string().optional().meta({
      description:
        'Rejects the ballot if a manager has edited the option meanwhile.',
    }),
  })
  .meta({ id: 'BallotInput' });

const ballotSchema = z
  .object({
    optionIndex: z.int(),
    castByName: allowNull(z.string()),
    castAt: z.date(),
  })
  .meta({ id: 'Ballot' });

export const voteSchema = z
  .object({
    id: z.uuid(),
    title: z.string(),
    description: z.string(),
    options: z.array(z.string()),
    closesAt: z.date(),
    closeDate: z.string(),
    closeTime: z.string(),
    status: voteStatusSchema,
    householdCount: z.int(),
    totalBallotCount: z.int(),
    ballotCounts: allowNull(z.array(z.int())).meta({
      description: 'Ballots per option. Null until closesAt.',
    }),
    ballot: allowNull(ballotSchema),
    hasPreviousOccupantBallot: z.boolean(),
  })
  .meta({ id: 'Vote' });

export const votePageSchema = createPageSchema(voteSchema).meta({
  id: 'VotePage',
});

export type BallotInput = z.infer<typeof ballotInputSchema>;
export type VoteQuery = z.infer<typeof voteQuerySchema>;
export type VoteInput = z.infer<typeof voteInputSchema>;
export type Vote = z.infer<typeof voteSchema>;
