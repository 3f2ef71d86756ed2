/** A socket whose events the test fires. Like React Native's, it throws when sent to too early. */
export class FakeWebSocket {
  readonly OPEN = 1;
  readonly createdAt = Date.now();
  readonly sentFrames: { channel: string; event: string; payload: object }[] = [];
  readonly close = jest.fn();
  readyState = 0;
  onopen: (() => void) | null = null;
  onmessage: ((event: { data: unknown }) => void) | null = null;
  onclose: (() => void) | null = null;

  send(text: string) {
    if (this.readyState !== this.OPEN) throw new Error('INVALID_STATE_ERR');
    this.sentFrames.push(JSON.parse(text));
  }

  emitOpen() {
    this.readyState = this.OPEN;
    this.onopen?.();
  }

  emitFrame(event: string, payload = {}, channel: string | null = 'team:ABC234') {
    this.onmessage?.({ data: JSON.stringify({ channel, event, payload }) });
  }

  emitClose() {
    this.onclose?.();
  }

  acceptJoin() {
    this.emitOpen();
    this.emitFrame('joined');
  }
}
