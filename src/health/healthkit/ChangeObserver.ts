import { type SampleTypeIdentifier, subscribeToChanges } from '@kingstinct/react-native-healthkit';

import { createSerialQueue } from '@/scheduling/serialQueue';

import { storeBackgroundTypes, updateDelivery } from './backgroundDelivery';

interface Subscriber {
  identifier: SampleTypeIdentifier;
  callback: () => void;
}

/**
 * Keeps one native subscription per sample type, because the library holds only one callback for a
 * background type and the six sleep metrics share a type.
 */
export class ChangeObserver {
  private readonly subscribers = new Set<Subscriber>();
  private readonly nativeSubscriptions = new Map<SampleTypeIdentifier, { remove(): void }>();
  /** `null` until it is set in this launch; the types of the previous launch apply meanwhile. */
  private backgroundTypes: SampleTypeIdentifier[] | null = null;
  private isRestarting = false;
  private readonly enqueueTask = createSerialQueue();

  addSubscriber(identifier: SampleTypeIdentifier, callback: () => void): () => void {
    const subscriber = { identifier, callback };
    this.subscribers.add(subscriber);
    this.updateNativeSubscriptions();
    return () => {
      this.subscribers.delete(subscriber);
      this.updateNativeSubscriptions();
    };
  }

  setBackgroundTypes(identifiers: SampleTypeIdentifier[]): Promise<void> {
    return this.enqueueTask(async () => {
      this.backgroundTypes = identifiers;
      await this.replaceQueries();
      await updateDelivery(identifiers);
    });
  }

  /** A query that started before its type was authorized has failed and reports no change. */
  restartQueries(): Promise<void> {
    return this.enqueueTask(() => this.replaceQueries());
  }

  /** The library queues the events of background types until they have a callback again. */
  private async replaceQueries(): Promise<void> {
    this.isRestarting = true;
    try {
      this.updateNativeSubscriptions();
      if (this.backgroundTypes) await storeBackgroundTypes(this.backgroundTypes);
    } finally {
      this.isRestarting = false;
      this.updateNativeSubscriptions();
    }
  }

  private updateNativeSubscriptions(): void {
    const activeSubscribers = this.isRestarting ? [] : [...this.subscribers];
    const identifiers = new Set(activeSubscribers.map((subscriber) => subscriber.identifier));

    for (const [identifier, subscription] of this.nativeSubscriptions) {
      if (identifiers.has(identifier)) continue;
      subscription.remove();
      this.nativeSubscriptions.delete(identifier);
    }
    for (const identifier of identifiers) {
      if (this.nativeSubscriptions.has(identifier)) continue;
      const subscription = subscribeToChanges(identifier, ({ errorMessage }) => {
        if (!errorMessage) this.notifySubscribers(identifier);
      });
      this.nativeSubscriptions.set(identifier, subscription);
    }
  }

  private notifySubscribers(identifier: SampleTypeIdentifier): void {
    for (const subscriber of [...this.subscribers]) {
      if (subscriber.identifier === identifier) subscriber.callback();
    }
  }
}
