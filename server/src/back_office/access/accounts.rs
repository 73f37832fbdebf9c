//! Specialist accounts. They are disabled, never deleted, because request histories name them.

use std::ops::RangeInclusive;

use anyhow::{Context, ensure};
use sqlx::PgPool;
use uuid::Uuid;

use super::password::{hash_password, verify_password};
use super::{session, throttle};
use crate::error::Result;
use crate::validation::{PERSON_NAME_LENGTH, normalize_text};

const LOGIN_LENGTH: RangeInclusive<usize> = 2..=100;
const PASSWORD_LENGTH: RangeInclusive<usize> = 12..=256;

pub(super) struct Account {
    pub id: Uuid,
    pub password_hash: String,
}

pub(super) fn normalize_login(login: &str) -> String {
    normalize_text(login).to_lowercase()
}

pub async fn create_account(
    pool: &PgPool,
    login: &str,
    name: &str,
    password: &str,
) -> anyhow::Result<Uuid> {
    let (login, name) = (normalize_login(login), normalize_text(name));
    check_length("login", &login, LOGIN_LENGTH)?;
    check_length("name", &name, PERSON_NAME_LENGTH)?;
    let password_hash = hash_new_password(password).await?;
    sqlx::query_scalar!(
        "INSERT INTO specialists (login, name, password_hash) VALUES ($1, $2, $3)
         ON CONFLICT (login) DO NOTHING RETURNING id",
        login,
        name,
        password_hash,
    )
    .fetch_optional(pool)
    .await?
    .with_context(|| format!("a specialist with login {login:?} already exists"))
}

/// Sets the password, ends the account's sessions, and enables the account if it was disabled.
pub async fn reset_password(pool: &PgPool, login: &str, password: &str) -> anyhow::Result<()> {
    let login = normalize_login(login);
    let password_hash = hash_new_password(password).await?;
    let mut transaction = pool.begin().await?;
    let id = sqlx::query_scalar!(
        "UPDATE specialists SET password_hash = $2, disabled_at = NULL WHERE login = $1 RETURNING id",
        login,
        password_hash,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .with_context(|| describe_unknown_login(&login))?;
    session::delete_account_sessions(&mut transaction, id).await?;
    throttle::delete_login_attempts(&mut transaction, &login).await?;
    Ok(transaction.commit().await?)
}

/// Refuses further sign-ins and ends the account's sessions.
pub async fn disable_account(pool: &PgPool, login: &str) -> anyhow::Result<()> {
    let login = normalize_login(login);
    let mut transaction = pool.begin().await?;
    let id = sqlx::query_scalar!(
        "UPDATE specialists SET disabled_at = coalesce(disabled_at, now()) WHERE login = $1 RETURNING id",
        login,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .with_context(|| describe_unknown_login(&login))?;
    session::delete_account_sessions(&mut transaction, id).await?;
    Ok(transaction.commit().await?)
}

/// Returns the enabled account that has this normalized `login` and this `password`.
pub(super) async fn verify_credentials(
    pool: &PgPool,
    login: &str,
    password: String,
) -> Result<Option<Account>> {
    let account = sqlx::query_as!(
        Account,
        "SELECT id, password_hash FROM specialists WHERE login = $1 AND disabled_at IS NULL",
        login,
    )
    .fetch_optional(pool)
    .await?;
    let Some(account) = account else {
        // Takes as long as a verification, so the response time does not reveal which logins exist.
        hash_password(password).await?;
        return Ok(None);
    };
    Ok(verify_password(password, &account.password_hash)
        .await?
        .then_some(account))
}

async fn hash_new_password(password: &str) -> anyhow::Result<String> {
    check_length("password", password, PASSWORD_LENGTH)?;
    hash_password(password.to_owned()).await
}

fn check_length(parameter: &str, value: &str, length: RangeInclusive<usize>) -> anyhow::Result<()> {
    let character_count = value.chars().count();
    ensure!(
        length.contains(&character_count),
        "{parameter} has {character_count} characters; expected {} to {}",
        length.start(),
        length.end(),
    );
    Ok(())
}

fn describe_unknown_login(login: &str) -> String {
    format!("no specialist has login {login:?}")
}
