//! The sign-in page and sign-out.

use askama::Template;
use axum::extract::State;
use axum::http::{StatusCode, header};
use axum::response::{IntoResponse, Redirect, Response};
use axum_extra::extract::CookieJar;
use serde::Deserialize;

use super::{SIGN_IN_PATH, accounts, session, throttle};
use crate::back_office::{FormState, HOME_PATH, render_page, render_refused_form};
use crate::error::Result;
use crate::http::{ClientAddress, Query};
use crate::state::AppState;

#[derive(Default, Template)]
#[template(path = "back_office/sign_in.html")]
struct SignInPage {
    form: FormState,
}

#[derive(Deserialize)]
pub struct SignInQuery {
    next: Option<String>,
}

impl SignInQuery {
    /// Redirects to `next` only if it is a back-office path.
    fn create_redirect(&self) -> Redirect {
        let target = self.next.as_deref().filter(|target| {
            target.starts_with("/back-office/")
                && target.bytes().all(|byte| byte.is_ascii_graphic())
        });
        Redirect::to(target.unwrap_or(HOME_PATH))
    }
}

pub async fn show_form(
    State(state): State<AppState>,
    Query(query): Query<SignInQuery>,
    cookies: CookieJar,
) -> Result<Response> {
    match session::fetch_specialist(&state.pool, &cookies).await? {
        Some(_) => Ok(query.create_redirect().into_response()),
        None => render_page(&SignInPage::default()),
    }
}

pub async fn sign_in(
    State(state): State<AppState>,
    Query(query): Query<SignInQuery>,
    address: ClientAddress,
    cookies: CookieJar,
    mut form: FormState,
) -> Result<Response> {
    let login = accounts::normalize_login(form.get_value("login"));
    if !throttle::admit_attempt(&state.pool, &login, address).await? {
        return render_throttled_form(form);
    }
    let password = form.get_value("password").to_owned();
    let Some(account) = accounts::verify_credentials(&state.pool, &login, password).await? else {
        form.add_error("password", "Неверный логин или пароль");
        return render_refused_form(&SignInPage { form });
    };
    throttle::delete_attempts(&state.pool, &login, address).await?;
    let cookie = session::create_session(&state.pool, &account).await?;
    Ok((cookies.add(cookie), query.create_redirect()).into_response())
}

pub async fn sign_out(State(state): State<AppState>, cookies: CookieJar) -> Result<Response> {
    let cookies = session::delete_session(&state.pool, cookies).await?;
    Ok((cookies, Redirect::to(SIGN_IN_PATH)).into_response())
}

fn render_throttled_form(mut form: FormState) -> Result<Response> {
    let minutes = throttle::WINDOW_MINUTES;
    form.add_error(
        "password",
        format!("Слишком много неудачных попыток. Повторите через {minutes} минут"),
    );
    let retry_header = [(header::RETRY_AFTER, minutes * 60)];
    Ok((
        StatusCode::TOO_MANY_REQUESTS,
        retry_header,
        render_page(&SignInPage { form })?,
    )
        .into_response())
}
