//! Sessions, and the middleware that requires one.

use anyhow::Context;
use axum::extract::{FromRequestParts, Request, State};
use axum::http::StatusCode;
use axum::http::request::Parts;
use axum::middleware::Next;
use axum::response::{IntoResponse, Redirect, Response};
use axum_extra::extract::CookieJar;
use axum_extra::extract::cookie::{Cookie, SameSite};
use sqlx::{PgConnection, PgPool};
use url::form_urlencoded;
use uuid::Uuid;

use super::SIGN_IN_PATH;
use super::accounts::Account;
use crate::back_office::ROOT_PATH;
use crate::error::{Error, Result};
use crate::state::AppState;

const SESSION_COOKIE: &str = "session";
const SESSION_LIFETIME_HOURS: i32 = 12;
const TOKEN_SIZE_BYTES: usize = 32;

/// The specialist whose session made the request.
#[derive(Clone)]
pub struct CurrentSpecialist {
    pub id: Uuid,
    pub name: String,
}

impl CurrentSpecialist {
    pub fn get_initials(&self) -> String {
        self.name
            .split_whitespace()
            .take(2)
            .filter_map(|word| word.chars().next())
            .collect()
    }
}

impl<S: Sync> FromRequestParts<S> for CurrentSpecialist {
    type Rejection = Error;

    async fn from_request_parts(parts: &mut Parts, _: &S) -> Result<Self> {
        Ok(parts
            .extensions
            .get()
            .cloned()
            .context("the route is outside require_session")?)
    }
}

/// SameSite is Lax rather than Strict, so that a link in a notification mail opens signed in.
pub fn create_cookie(name: &'static str, value: String) -> Cookie<'static> {
    Cookie::build((name, value))
        .path(ROOT_PATH)
        .secure(true)
        .http_only(true)
        .same_site(SameSite::Lax)
        .build()
}

/// Without a session, redirects a page request to sign-in and answers a submission with 401.
/// A redirect would discard the submission, while reloading the 401 page sends it again.
pub async fn require_session(
    State(state): State<AppState>,
    cookies: CookieJar,
    mut request: Request,
    next: Next,
) -> Result<Response> {
    if let Some(specialist) = fetch_specialist(&state.pool, &cookies).await? {
        request.extensions_mut().insert(specialist);
        return Ok(next.run(request).await);
    }
    if !request.method().is_safe() {
        return Ok(StatusCode::UNAUTHORIZED.into_response());
    }
    let target = request
        .uri()
        .path_and_query()
        .map_or(ROOT_PATH, |target| target.as_str());
    let encoded_target: String = form_urlencoded::byte_serialize(target.as_bytes()).collect();
    Ok(Redirect::to(&format!("{SIGN_IN_PATH}?next={encoded_target}")).into_response())
}

pub async fn fetch_specialist(
    pool: &PgPool,
    cookies: &CookieJar,
) -> Result<Option<CurrentSpecialist>> {
    let Some(cookie) = cookies.get(SESSION_COOKIE) else {
        return Ok(None);
    };
    let specialist = sqlx::query_as!(
        CurrentSpecialist,
        "SELECT id, name FROM specialist_sessions JOIN specialists ON id = specialist_id
         WHERE token_hash = sha256($1) AND expires_at > now() AND disabled_at IS NULL",
        cookie.value().as_bytes(),
    );
    Ok(specialist.fetch_optional(pool).await?)
}

/// Stores a new session and returns its cookie.
pub async fn create_session(pool: &PgPool, account: &Account) -> Result<Cookie<'static>> {
    let mut random_bytes = [0; TOKEN_SIZE_BYTES];
    getrandom::fill(&mut random_bytes).context("cannot generate a session token")?;
    let token = hex::encode(random_bytes);

    sqlx::query!("DELETE FROM specialist_sessions WHERE expires_at <= now()")
        .execute(pool)
        .await?;
    // Inserts nothing if the password was reset while the old one was being verified.
    sqlx::query!(
        "INSERT INTO specialist_sessions (token_hash, specialist_id, expires_at)
         SELECT sha256($1), id, now() + make_interval(hours => $2)
         FROM specialists WHERE id = $3 AND password_hash = $4 FOR SHARE",
        token.as_bytes(),
        SESSION_LIFETIME_HOURS,
        account.id,
        account.password_hash,
    )
    .execute(pool)
    .await?;
    Ok(create_cookie(SESSION_COOKIE, token))
}

/// Deletes the session that `cookies` names and removes its cookie.
pub async fn delete_session(pool: &PgPool, cookies: CookieJar) -> Result<CookieJar> {
    let token = cookies
        .get(SESSION_COOKIE)
        .map(|cookie| cookie.value().as_bytes());
    sqlx::query!(
        "DELETE FROM specialist_sessions WHERE token_hash = sha256($1)",
        token
    )
    .execute(pool)
    .await?;
    Ok(cookies.remove(create_cookie(SESSION_COOKIE, String::new())))
}

pub async fn delete_account_sessions(connection: &mut PgConnection, id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM specialist_sessions WHERE specialist_id = $1",
        id
    )
    .execute(connection)
    .await?;
    Ok(())
}
