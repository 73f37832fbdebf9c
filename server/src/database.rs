//! PostgreSQL connections and migrations.

use std::time::Duration;

use anyhow::{Context, anyhow, ensure};
use sqlx::migrate::{MigrateDatabase, Migration, Migrator};
use sqlx::postgres::{PgConnectOptions, PgPoolOptions};
use sqlx::{Connection, Executor, PgConnection, PgPool, Postgres, SqlStr};

use crate::settings::DatabaseSettings;

pub static MIGRATOR: Migrator = sqlx::migrate!();

/// Well under the app's 15-second timeout, so that an outage is answered with 503.
const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(3);
const CONNECT_TIMEOUT: Duration = Duration::from_secs(5);
/// A connection that was used more recently is handed out without the round trip of a ping.
const MAX_IDLE_TIME_WITHOUT_PING: Duration = Duration::from_secs(1);
const ABANDONED_QUERY_TIMEOUT: Duration = Duration::from_secs(2);
const SQLSTATE_UNKNOWN_DATABASE: &str = "3D000";
const SQLSTATE_UNKNOWN_TABLE: &str = "42P01";

/// Creates the connection pool, or fails at once if the database is unreachable or not migrated.
pub async fn connect_pool(settings: &DatabaseSettings) -> anyhow::Result<PgPool> {
    let options = parse_database_url(&settings.database_url)?;
    // A pool retries until its timeout and then hides the cause; a single connection reports it.
    let mut connection = open_connection(&options)
        .await
        .map_err(|error| describe_connect_error(&options, &error))?;
    check_migrations(&mut connection).await?;
    connection.close().await?;

    Ok(PgPoolOptions::new()
        .max_connections(settings.database_max_connections.get())
        .acquire_timeout(ACQUIRE_TIMEOUT)
        .test_before_acquire(false)
        .before_acquire(|connection, metadata| {
            Box::pin(async move {
                if metadata.idle_for > MAX_IDLE_TIME_WITHOUT_PING {
                    connection.ping().await?;
                }
                Ok(true)
            })
        })
        .after_release(|connection, _| Box::pin(wait_for_abandoned_query(connection)))
        .connect_lazy_with(options))
}

/// Fails if a query whose caller timed out still has no result, so that the pool closes the
/// connection. The pool itself would wait without a limit and keep the connection's slot.
async fn wait_for_abandoned_query(connection: &mut PgConnection) -> sqlx::Result<bool> {
    // Unlike a ping, preparing a cached statement takes no round trip on an idle connection.
    let statement = connection.prepare(SqlStr::from_static("SELECT 1"));
    tokio::time::timeout(ABANDONED_QUERY_TIMEOUT, statement)
        .await
        .map_err(std::io::Error::from)??;
    Ok(true)
}

/// Creates the database at `database_url` if it is missing and applies pending migrations.
pub async fn migrate_database(database_url: &str) -> anyhow::Result<()> {
    let options = parse_database_url(database_url)?;
    let connection = match open_connection(&options).await {
        Err(error) if has_sqlstate(&error, SQLSTATE_UNKNOWN_DATABASE) => {
            Postgres::create_database(database_url)
                .await
                .map_err(|error| anyhow!("cannot create the database at DATABASE_URL: {error}"))?;
            open_connection(&options).await
        }
        result => result,
    };
    let mut connection = connection.map_err(|error| describe_connect_error(&options, &error))?;
    MIGRATOR
        .run(&mut connection)
        .await
        .context("cannot migrate the database at DATABASE_URL")?;
    Ok(connection.close().await?)
}

/// Whether `error` is an outage or a conflict after which a retry can succeed, rather than a defect.
pub fn is_transient_error(error: &sqlx::Error) -> bool {
    use sqlx::Error::{Io, PoolClosed, PoolTimedOut, Protocol, Tls};
    // Connection exception, unknown database, transaction rollback, insufficient resources,
    // object not in prerequisite state, operator intervention.
    const TRANSIENT_SQLSTATE_CLASSES: [&str; 6] = ["08", "3D", "40", "53", "55", "57"];

    matches!(
        error,
        Io(_) | Tls(_) | Protocol(_) | PoolTimedOut | PoolClosed
    ) || TRANSIENT_SQLSTATE_CLASSES
        .iter()
        .any(|class| has_sqlstate(error, class))
}

/// `prefix` is a whole SQLSTATE code or its two-character class.
fn has_sqlstate(error: &sqlx::Error, prefix: &str) -> bool {
    let code = error.as_database_error().and_then(|error| error.code());
    code.is_some_and(|code| code.starts_with(prefix))
}

/// Accepts migrations of a newer release, so that instances can be upgraded one at a time.
async fn check_migrations(connection: &mut PgConnection) -> anyhow::Result<()> {
    let query = sqlx::query_scalar("SELECT version FROM _sqlx_migrations");
    let applied_versions: Vec<i64> = match query.fetch_all(connection).await {
        Err(error) if has_sqlstate(&error, SQLSTATE_UNKNOWN_TABLE) => Vec::new(),
        result => result?,
    };
    for Migration { version, .. } in MIGRATOR.iter() {
        ensure!(
            applied_versions.contains(version),
            "the database at DATABASE_URL lacks migration {version}; run `migrate`"
        );
    }
    Ok(())
}

fn parse_database_url(database_url: &str) -> anyhow::Result<PgConnectOptions> {
    database_url
        .parse()
        .map_err(|error| anyhow!("DATABASE_URL is invalid: {error}"))
}

async fn open_connection(options: &PgConnectOptions) -> sqlx::Result<PgConnection> {
    tokio::time::timeout(CONNECT_TIMEOUT, PgConnection::connect_with(options))
        .await
        .map_err(std::io::Error::from)?
}

/// Names the host and port only, because the URL may hold a password.
fn describe_connect_error(options: &PgConnectOptions, error: &sqlx::Error) -> anyhow::Error {
    let (host, port) = (options.get_host(), options.get_port());
    anyhow!("cannot connect to PostgreSQL at DATABASE_URL ({host}:{port}): {error}")
}
