export { DisplayNameInputSchema } from './displayName';
export {
  type ClientFrame,
  createPublishFrame,
  isMemberFrame,
  MAX_FRAME_BYTES,
  type MemberFrame,
  type MemberIdentity,
  parseClientFrame,
  parseRelayFrame,
  PUBLISH_INTERVAL_MS,
  type RelayErrorCode,
  type RelayFrame,
  type SharedPosition,
} from './frames';
export { createRoomCode, formatChannel, ROOM_CODE_LENGTH, RoomCodeInputSchema } from './roomCode';
