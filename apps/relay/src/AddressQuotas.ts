import { NEW_ROOM_RATE } from './limits';
import { TokenBucket } from './TokenBucket';

export interface AddressQuota {
  connectionCount: number;
  readonly newRooms: TokenBucket;
}

/** What each client address has used. An address is kept only while it has used something. */
export class AddressQuotas {
  private readonly quotasByAddress = new Map<string, AddressQuota>();

  getQuota(address: string): AddressQuota {
    let quota = this.quotasByAddress.get(address);
    if (!quota) {
      quota = { connectionCount: 0, newRooms: new TokenBucket(NEW_ROOM_RATE) };
      this.quotasByAddress.set(address, quota);
    }
    return quota;
  }

  removeUnusedQuotas(now: number): void {
    this.quotasByAddress.forEach((quota, address) => {
      if (quota.connectionCount === 0 && quota.newRooms.isFull(now)) {
        this.quotasByAddress.delete(address);
      }
    });
  }
}
