/** An expected failure whose message is written for the user. It is shown and not logged. */
export class UserFacingError extends Error {}
