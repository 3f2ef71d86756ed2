import * as v from 'valibot';

import { DisplayNameSchema } from './displayName';
import { ChannelSchema } from './roomCode';

export const MAX_FRAME_BYTES = 1024;

/** A member sends `pos`, or `presence` without a fix, at least this often. */
export const PUBLISH_INTERVAL_MS = 10_000;

const MemberIdSchema = v.pipe(v.string(), v.uuid());
const NonNegativeSchema = v.pipe(v.number(), v.finite(), v.minValue(0));

const IdentitySchema = v.object({ memberId: MemberIdSchema, displayName: DisplayNameSchema });

const PositionSchema = v.object({
  lat: createRangeSchema(-90, 90),
  lon: createRangeSchema(-180, 180),
  /** Altitude above mean sea level, or null when the phone has none. */
  altM: v.nullable(createRangeSchema(-20_000, 20_000)),
  headingDeg: v.nullish(createRangeSchema(0, 360)),
  /** Time of the fix on the sender's clock, which receivers must not compare with their own. */
  t: NonNegativeSchema,
  /** Age of the fix when the frame was sent. */
  fixAgeMs: v.optional(NonNegativeSchema),
  hAccM: v.optional(NonNegativeSchema),
});

const ErrorCodeSchema = v.picklist([
  'invalid_frame',
  'join_timeout',
  'rate_limited',
  'room_full',
  'too_many_joins',
  'unavailable',
]);

const HeartbeatFrameSchema = createFrameSchema('heartbeat', {});

const memberFrameSchemas = [
  createFrameSchema('pos', { ...IdentitySchema.entries, ...PositionSchema.entries }),
  createFrameSchema('presence', IdentitySchema.entries),
  createFrameSchema('leave', { memberId: MemberIdSchema }),
] as const;

const ClientFrameSchema = v.variant('event', [
  ...memberFrameSchemas,
  HeartbeatFrameSchema,
  createFrameSchema('join', IdentitySchema.entries),
]);

const RelayFrameSchema = v.variant('event', [
  ...memberFrameSchemas,
  HeartbeatFrameSchema,
  createFrameSchema('joined', {}),
  v.object({
    /** Null until the connection has joined a room. */
    channel: v.nullable(ChannelSchema),
    event: v.literal('error'),
    payload: v.object({ code: ErrorCodeSchema }),
  }),
]);

export type MemberIdentity = v.InferOutput<typeof IdentitySchema>;
export type SharedPosition = v.InferOutput<typeof PositionSchema>;
export type RelayErrorCode = v.InferOutput<typeof ErrorCodeSchema>;

/** A frame that the relay forwards from one member to the others. */
export type MemberFrame = v.InferOutput<(typeof memberFrameSchemas)[number]>;
/** A frame from a client to the relay. */
export type ClientFrame = v.InferOutput<typeof ClientFrameSchema>;
/** A frame from the relay to a client. */
export type RelayFrame = v.InferOutput<typeof RelayFrameSchema>;

/** Returns null for an invalid frame. Unknown fields are removed. */
export const parseClientFrame = createFrameParser(ClientFrameSchema);
/** Returns null for an invalid frame. Unknown fields are removed. */
export const parseRelayFrame = createFrameParser(RelayFrameSchema);

export function isMemberFrame(frame: RelayFrame): frame is MemberFrame {
  return frame.event === 'pos' || frame.event === 'presence' || frame.event === 'leave';
}

/** Creates a `pos` frame, or a `presence` frame when `position` is null. */
export function createPublishFrame(
  channel: string,
  identity: MemberIdentity,
  position: SharedPosition | null,
): MemberFrame {
  return position
    ? { channel, event: 'pos', payload: { ...identity, ...position } }
    : { channel, event: 'presence', payload: identity };
}

function createRangeSchema(min: number, max: number): v.GenericSchema<number> {
  return v.pipe(v.number(), v.minValue(min), v.maxValue(max));
}

function createFrameSchema<Event extends string, Payload extends v.ObjectEntries>(
  event: Event,
  payload: Payload,
): v.ObjectSchema<
  {
    channel: typeof ChannelSchema;
    event: v.LiteralSchema<Event, undefined>;
    payload: v.ObjectSchema<Payload, undefined>;
  },
  undefined
> {
  return v.object({ channel: ChannelSchema, event: v.literal(event), payload: v.object(payload) });
}

function createFrameParser<Frame>(
  schema: v.GenericSchema<unknown, Frame>,
): (text: unknown) => Frame | null {
  const parseText = v.safeParser(v.pipe(v.string(), v.parseJson(), schema), { abortEarly: true });
  return (text) => {
    const result = parseText(text);
    return result.success ? result.output : null;
  };
}
