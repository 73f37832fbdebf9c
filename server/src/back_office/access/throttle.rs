//! Limits on failed sign-in attempts. They are counted in PostgreSQL, across all instances.

use sqlx::{PgConnection, PgPool};

use crate::http::ClientAddress;

pub const WINDOW_MINUTES: i32 = 15;
/// The tight limit applies to the pair, so that one address cannot lock a specialist out.
const MAX_ATTEMPTS_PER_LOGIN_AND_ADDRESS: i64 = 5;
const MAX_ATTEMPTS_PER_LOGIN: i64 = 30;
const MAX_ATTEMPTS_PER_ADDRESS: i64 = 30;

/// Counts an attempt and returns `true`, or returns `false` if it exceeds a limit.
///
/// The attempt is stored before the password is verified, so concurrent attempts count each other.
pub async fn admit_attempt(
    pool: &PgPool,
    login: &str,
    address: ClientAddress,
) -> sqlx::Result<bool> {
    let address = address.0.to_string();
    sqlx::query!(
        "DELETE FROM sign_in_attempts WHERE attempted_at < now() - make_interval(mins => $1)",
        WINDOW_MINUTES,
    )
    .execute(pool)
    .await?;
    let attempt_id = sqlx::query_scalar!(
        "INSERT INTO sign_in_attempts (login_hash, address) VALUES (sha256($1), $2) RETURNING id",
        login.as_bytes(),
        address,
    )
    .fetch_one(pool)
    .await?;
    let refusal = sqlx::query!(
        "DELETE FROM sign_in_attempts WHERE id = $1 AND (
             SELECT count(*) FILTER (WHERE login_hash = sha256($2) AND address = $3) > $4
                 OR count(*) FILTER (WHERE login_hash = sha256($2)) > $5
                 OR count(*) FILTER (WHERE address = $3) > $6
             FROM sign_in_attempts
         )",
        attempt_id,
        login.as_bytes(),
        address,
        MAX_ATTEMPTS_PER_LOGIN_AND_ADDRESS,
        MAX_ATTEMPTS_PER_LOGIN,
        MAX_ATTEMPTS_PER_ADDRESS,
    )
    .execute(pool)
    .await?;
    Ok(refusal.rows_affected() == 0)
}

/// Resets the count of `login` at `address` after a successful sign-in.
pub async fn delete_attempts(
    pool: &PgPool,
    login: &str,
    address: ClientAddress,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM sign_in_attempts WHERE login_hash = sha256($1) AND address = $2",
        login.as_bytes(),
        address.0.to_string(),
    )
    .execute(pool)
    .await?;
    Ok(())
}

/// Resets the count of `login` at every address.
pub async fn delete_login_attempts(connection: &mut PgConnection, login: &str) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM sign_in_attempts WHERE login_hash = sha256($1)",
        login.as_bytes()
    )
    .execute(connection)
    .await?;
    Ok(())
}
