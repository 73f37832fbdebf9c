//! In-memory rate limits. Each instance counts on its own.

use std::hash::Hash;
use std::sync::atomic::{AtomicUsize, Ordering};

use governor::clock::Clock;
use governor::{DefaultKeyedRateLimiter, Quota};

use super::{ClientAddress, DeviceId};
use crate::error::{Error, Result};
use crate::settings::RateLimitSettings;

const CHECKS_PER_EVICTION: usize = 4096;

pub struct RateLimits {
    pub lookups: ClientRateLimiter,
    pub writes: ClientRateLimiter,
}

impl RateLimits {
    pub fn new(settings: &RateLimitSettings) -> Self {
        Self {
            lookups: ClientRateLimiter::new(
                Quota::per_minute(settings.lookup_rate_limit_per_device),
                Quota::per_minute(settings.lookup_rate_limit_per_address),
            ),
            writes: ClientRateLimiter::new(
                Quota::per_minute(settings.write_rate_limit_per_device),
                Quota::per_minute(settings.write_rate_limit_per_address),
            ),
        }
    }
}

/// A tight quota per device and a loose one per address, since carriers share addresses.
pub struct ClientRateLimiter {
    devices: KeyedRateLimiter<DeviceKey>,
    addresses: KeyedRateLimiter<ClientAddress>,
}

#[derive(Clone, PartialEq, Eq, Hash)]
enum DeviceKey {
    Identified(DeviceId),
    /// All calls without a device ID from one address count as one device.
    Anonymous(ClientAddress),
}

impl ClientRateLimiter {
    fn new(device_quota: Quota, address_quota: Quota) -> Self {
        Self {
            devices: KeyedRateLimiter::new(device_quota),
            addresses: KeyedRateLimiter::new(address_quota),
        }
    }

    pub fn check_client(&self, device_id: Option<DeviceId>, address: ClientAddress) -> Result<()> {
        // The address comes first: its quota bounds the number of device keys that it can create.
        self.addresses.check_key(&address)?;
        self.devices
            .check_key(&device_id.map_or(DeviceKey::Anonymous(address), DeviceKey::Identified))
    }
}

/// One quota per key. Keys whose quota has replenished are evicted, which bounds memory.
struct KeyedRateLimiter<K: Clone + Eq + Hash> {
    limiter: DefaultKeyedRateLimiter<K>,
    check_count: AtomicUsize,
}

impl<K: Clone + Eq + Hash> KeyedRateLimiter<K> {
    fn new(quota: Quota) -> Self {
        Self {
            limiter: DefaultKeyedRateLimiter::keyed(quota),
            check_count: AtomicUsize::new(0),
        }
    }

    /// Counts one call for `key`, or returns [`Error::RateLimited`].
    fn check_key(&self, key: &K) -> Result<()> {
        if self
            .check_count
            .fetch_add(1, Ordering::Relaxed)
            .is_multiple_of(CHECKS_PER_EVICTION)
        {
            self.limiter.retain_recent();
        }
        self.limiter
            .check_key(key)
            .map_err(|denial| Error::RateLimited {
                retry_after: denial.wait_time_from(self.limiter.clock().now()),
            })
    }
}

#[cfg(test)]
mod tests {
    use std::time::Duration;

    use super::*;

    #[test]
    fn evicts_keys_whose_quota_has_replenished() {
        let limiter = KeyedRateLimiter::new(Quota::with_period(Duration::from_nanos(1)).unwrap());

        for key in 0..10 * CHECKS_PER_EVICTION {
            limiter.check_key(&key).unwrap();
        }

        assert!(limiter.limiter.len() < 2 * CHECKS_PER_EVICTION);
    }
}
