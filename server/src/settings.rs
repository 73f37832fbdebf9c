//! Settings, read from the environment or from the equivalent command-line options.
//!
//! None of these types implements `Debug`, because they hold credentials.

use std::net::{IpAddr, SocketAddr};
use std::num::NonZeroU32;

use axum::http::header::{HeaderValue, InvalidHeaderValue};
use clap::{Args, Parser};
use ipnet::IpNet;
use lettre::message::Mailbox;
use url::Url;

#[derive(Clone, Parser)]
pub struct Settings {
    #[command(flatten)]
    pub database: DatabaseSettings,

    #[command(flatten)]
    pub file_store: FileStoreSettings,

    #[command(flatten)]
    pub mail: MailSettings,

    #[command(flatten)]
    pub map: MapSettings,

    #[command(flatten)]
    pub rate_limits: RateLimitSettings,

    /// Socket address to listen on; port 0 selects a free port.
    #[arg(long, env, default_value = "127.0.0.1:8080")]
    pub listen_address: SocketAddr,

    /// Open WebSockets that one instance accepts.
    #[arg(long, env, default_value = "20000")]
    pub max_live_sockets: NonZeroU32,

    /// Days after a help request has ended until its files are deleted.
    #[arg(long, env, default_value = "180")]
    pub file_retention_days: u16,

    /// Address of the JSON with bank offers and scheme parameters that is imported daily.
    #[arg(long, env, hide_env_values = true)]
    pub offers_source_url: Option<Url>,

    /// Comma-separated origins that may call the API from a browser, or `*` for any origin.
    #[arg(long, env, value_delimiter = ',', value_parser = parse_origin)]
    pub cors_allowed_origins: Vec<HeaderValue>,

    /// Comma-separated addresses or networks of the proxies whose X-Forwarded-For is trusted.
    #[arg(long, env, value_delimiter = ',', value_parser = parse_network)]
    pub trusted_proxies: Vec<IpNet>,
}

#[derive(Clone, Args)]
pub struct DatabaseSettings {
    /// PostgreSQL address, such as postgres://user:password@host/database.
    #[arg(long, env, hide_env_values = true)]
    pub database_url: String,

    /// Size of the connection pool.
    #[arg(long, env, default_value = "10")]
    pub database_max_connections: NonZeroU32,
}

#[derive(Clone, Args)]
pub struct FileStoreSettings {
    /// Location of photos and attachments: file:///directory or s3://bucket/prefix
    /// [default: data/files in the working directory].
    #[arg(long, env, hide_env_values = true)]
    pub file_store_url: Option<Url>,
}

#[derive(Clone, Args)]
pub struct MailSettings {
    /// SMTP server, such as smtps://user:password@host or smtp://user:password@host?tls=required.
    /// Without it, mail waits in the outbox.
    #[arg(long, env, hide_env_values = true)]
    pub smtp_url: Option<String>,

    /// Sender of the mail to specialists.
    #[arg(long, env)]
    pub mail_from: Option<Mailbox>,

    /// Comma-separated addresses that receive the mail to specialists.
    #[arg(long, env, value_delimiter = ',')]
    pub mail_to: Vec<Mailbox>,

    /// Address at which specialists reach this server, for the links in mail.
    #[arg(long, env)]
    pub public_url: Option<Url>,
}

#[derive(Clone, Args)]
pub struct MapSettings {
    /// Public Mapbox token (pk.…). Without it, the app goes straight to Yandex Maps.
    #[arg(long, env, hide_env_values = true)]
    pub mapbox_access_token: Option<String>,

    /// Key of the Yandex Maps JavaScript API, restricted by Referer to this server's host.
    #[arg(long, env, hide_env_values = true)]
    pub yandex_maps_api_key: Option<String>,
}

#[derive(Clone, Args)]
pub struct RateLimitSettings {
    /// Status lookups per minute from one device.
    #[arg(long, env, default_value = "10")]
    pub lookup_rate_limit_per_device: NonZeroU32,

    /// Status lookups per minute from one network address.
    #[arg(long, env, default_value = "300")]
    pub lookup_rate_limit_per_address: NonZeroU32,

    /// New help requests, replies and files per minute from one device.
    #[arg(long, env, default_value = "30")]
    pub write_rate_limit_per_device: NonZeroU32,

    /// New help requests, replies and files per minute from one network address.
    #[arg(long, env, default_value = "600")]
    pub write_rate_limit_per_address: NonZeroU32,
}

/// Browsers send an origin without a trailing slash.
fn parse_origin(value: &str) -> Result<HeaderValue, InvalidHeaderValue> {
    value.trim().trim_end_matches('/').parse()
}

fn parse_network(value: &str) -> Result<IpNet, ipnet::AddrParseError> {
    let value = value.trim();
    value
        .parse::<IpAddr>()
        .map(IpNet::from)
        .or_else(|_| value.parse())
}
