//! The devices that have an open socket on this instance.

use std::collections::HashMap;
use std::collections::hash_map::Entry;
use std::sync::{Arc, Mutex, MutexGuard, PoisonError};

use tokio::sync::Notify;
use uuid::Uuid;

type SignalsByDevice = HashMap<Uuid, Vec<Arc<Notify>>>;

/// One signal per socket. Notifications coalesce, so a slow socket queues nothing.
#[derive(Clone, Default)]
pub struct Subscriptions {
    signals: Arc<Mutex<SignalsByDevice>>,
}

impl Subscriptions {
    pub(super) fn subscribe(&self, device_id: Uuid) -> Subscription {
        let signal = Arc::new(Notify::new());
        self.lock_signals()
            .entry(device_id)
            .or_default()
            .push(signal.clone());
        Subscription {
            subscriptions: self.clone(),
            device_id,
            signal,
        }
    }

    pub(super) fn notify_device(&self, device_id: Uuid) {
        for signal in self.lock_signals().get(&device_id).into_iter().flatten() {
            signal.notify_one();
        }
    }

    pub(super) fn notify_all_devices(&self) {
        for signal in self.lock_signals().values().flatten() {
            signal.notify_one();
        }
    }

    fn lock_signals(&self) -> MutexGuard<'_, SignalsByDevice> {
        self.signals.lock().unwrap_or_else(PoisonError::into_inner)
    }
}

/// Unsubscribes when dropped.
pub(super) struct Subscription {
    subscriptions: Subscriptions,
    device_id: Uuid,
    signal: Arc<Notify>,
}

impl Subscription {
    pub(super) async fn wait_for_change(&self) {
        self.signal.notified().await;
    }
}

impl Drop for Subscription {
    fn drop(&mut self) {
        let mut signals = self.subscriptions.lock_signals();
        if let Entry::Occupied(mut entry) = signals.entry(self.device_id) {
            entry
                .get_mut()
                .retain(|signal| !Arc::ptr_eq(signal, &self.signal));
            if entry.get().is_empty() {
                entry.remove();
            }
        }
    }
}

#[cfg(test)]
mod tests {
    use futures_util::FutureExt;

    use super::*;

    const DEVICE_ID: Uuid = Uuid::from_u128(1);
    const OTHER_DEVICE_ID: Uuid = Uuid::from_u128(2);

    fn take_change(subscription: &Subscription) -> bool {
        subscription.wait_for_change().now_or_never().is_some()
    }

    #[test]
    fn notification_reaches_every_socket_of_the_device_and_no_other() {
        let subscriptions = Subscriptions::default();
        let sockets = [DEVICE_ID, DEVICE_ID, OTHER_DEVICE_ID].map(|id| subscriptions.subscribe(id));

        subscriptions.notify_device(DEVICE_ID);

        assert_eq!(sockets.each_ref().map(take_change), [true, true, false]);
    }

    #[test]
    fn closing_one_socket_keeps_the_other_subscribed() {
        let subscriptions = Subscriptions::default();
        let remaining = subscriptions.subscribe(DEVICE_ID);
        drop(subscriptions.subscribe(DEVICE_ID));

        subscriptions.notify_device(DEVICE_ID);

        assert!(take_change(&remaining));
    }

    #[test]
    fn closing_the_last_socket_removes_the_device() {
        let subscriptions = Subscriptions::default();

        drop(subscriptions.subscribe(DEVICE_ID));

        assert!(subscriptions.lock_signals().is_empty());
    }
}
