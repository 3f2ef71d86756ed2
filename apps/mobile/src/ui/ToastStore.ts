import { action, makeObservable, observableRef } from 'mobx';

/** The short message that `ToastHost` shows above every screen. */
export class ToastStore {
  /** A new object per call, so that a repeated message is shown again. */
  toast: { message: string } | null = null;

  constructor() {
    makeObservable(this, { toast: observableRef, showToast: action, dismissToast: action });
  }

  showToast(message: string): void {
    this.toast = { message };
  }

  dismissToast(): void {
    this.toast = null;
  }
}
