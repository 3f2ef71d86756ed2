/** Opens the Team tab with the code filled in. Joining still takes a tap. */
export function createInvitationUrl(roomCode: string): string {
  return `hikingtracker://team?code=${roomCode}`;
}

/** Some messengers do not link custom URL schemes, so the text also states the code. */
export function createInvitationText(roomCode: string): string {
  return `Join my hiking team with the room code ${roomCode}\n${createInvitationUrl(roomCode)}`;
}
