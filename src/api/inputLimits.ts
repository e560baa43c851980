import type { InputLimits } from './generatedSchemas';

/** The generated type consists of the server's literal values, so a difference fails the type check. */
export const inputLimits: InputLimits = {
  minPasswordLength: 8,
  displayNameLength: 20,
  automationNameLength: 40,
  conditionCount: 3,
  actionCount: 10,
  activeReservationCount: 3,
  noticeTitleLength: 100,
  noticeBodyLength: 5000,
  postTextLength: 2000,
  postImageCount: 5,
  imageLongEdgePixels: 1600,
  commentTextLength: 500,
  facilityNameLength: 40,
  facilityDescriptionLength: 200,
  minSlotMinutes: 10,
  slotMinutes: 1440,
  facilityCapacity: 1000,
  weeklyBookingCount: 100,
  voteTitleLength: 100,
  voteDescriptionLength: 1000,
  voteOptionLength: 60,
  minVoteOptionCount: 2,
  voteOptionCount: 6,
};
