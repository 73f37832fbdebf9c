//! The network address that a request is attributed to.

use std::net::{IpAddr, Ipv6Addr, SocketAddr};

use anyhow::Context;
use axum::extract::{ConnectInfo, FromRequestParts};
use axum::http::HeaderMap;
use axum::http::request::Parts;
use ipnet::IpNet;

use crate::error::{Error, Result};
use crate::state::AppState;

/// One IPv6 subscriber controls a whole /64 network.
const IPV6_SUBSCRIBER_MASK: Ipv6Addr = Ipv6Addr::from_bits(u128::MAX << 64);

/// The client's IPv4 address or IPv6 /64 network.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash)]
pub struct ClientAddress(pub IpAddr);

impl FromRequestParts<AppState> for ClientAddress {
    type Rejection = Error;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> Result<Self> {
        let peer: &ConnectInfo<SocketAddr> = parts
            .extensions
            .get()
            .context("the request has no ConnectInfo")?;
        let trusted_proxies = &state.settings.trusted_proxies;
        Ok(
            match find_client_address(peer.ip(), &parts.headers, trusted_proxies) {
                IpAddr::V6(address) => Self((address & IPV6_SUBSCRIBER_MASK).into()),
                address => Self(address),
            },
        )
    }
}

/// Follows `X-Forwarded-For` from its last entry for as long as a trusted proxy wrote the entry.
/// The client controls all entries before that.
fn find_client_address(peer: IpAddr, headers: &HeaderMap, trusted_proxies: &[IpNet]) -> IpAddr {
    let mut entries = headers
        .get_all("x-forwarded-for")
        .into_iter()
        .flat_map(|value| value.as_bytes().split(|byte| *byte == b','))
        .map(|entry| str::from_utf8(entry).ok()?.trim().parse::<IpAddr>().ok());

    let mut address = peer.to_canonical();
    while trusted_proxies
        .iter()
        .any(|network| network.contains(&address))
        && let Some(Some(forwarded_address)) = entries.next_back()
    {
        address = forwarded_address.to_canonical();
    }
    address
}
