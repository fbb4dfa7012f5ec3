import {
  motionsSchema,
  pendingRecordingSchema,
  profileSchema,
  recordingSchema,
  roundSchema,
  subscriptionSchema,
} from './schemas';

export const PROFILE_RECORD = { name: 'profile', schema: profileSchema };

export const SUBSCRIPTION_RECORD = {
  name: 'subscription',
  schema: subscriptionSchema,
};

export const RECORDING_RECORD = { name: 'recording', schema: recordingSchema };

export const PENDING_RECORDING_RECORD = {
  name: 'pendingRecording',
  schema: pendingRecordingSchema,
};

export const ROUND_RECORD = { name: 'round', schema: roundSchema };

/** Keyed by round id. It is large, so it is read when a round opens and not at launch. */
export const MOTIONS_RECORD = { name: 'motions', schema: motionsSchema };
