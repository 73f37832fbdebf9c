//! The page with the upload form and the last daily refresh.

use askama::Template;
use axum::extract::State;
use axum::response::Response;
use chrono::Utc;

use super::{KindQuery, get_overview_url};
use crate::back_office::form::describe_cell_error;
use crate::back_office::{Flash, FormState, Layout, filters, redirect_with_flash, render_page};
use crate::error::{Error, Result};
use crate::http::Query;
use crate::imports::daily_refresh::{self, LastRun, RefreshOutcome, Trigger};
use crate::imports::feed::{FeedSummary, fetch_feed_summaries};
use crate::imports::{ImportKind, RowErrors};
use crate::state::AppState;

#[derive(Template)]
#[template(path = "back_office/imports/overview.html")]
pub struct OverviewPage {
    layout: Layout,
    kind: ImportKind,
    feeds: Vec<FeedSummary>,
    has_offers_source: bool,
    last_run: Option<LastRun>,
    pub form: FormState,
    pub row_errors: RowErrors,
}

impl OverviewPage {
    pub async fn fetch(state: &AppState, layout: Layout, kind: ImportKind) -> Result<Self> {
        Ok(Self {
            layout,
            kind,
            feeds: match kind {
                ImportKind::Feed => fetch_feed_summaries(&state.pool).await?,
                ImportKind::Lookups | ImportKind::Offers => Vec::new(),
            },
            has_offers_source: state.settings.offers_source_url.is_some(),
            last_run: daily_refresh::fetch_last_run(&state.pool).await?,
            form: FormState::default(),
            row_errors: RowErrors::default(),
        })
    }
}

pub async fn show_overview(
    State(state): State<AppState>,
    layout: Layout,
    Query(KindQuery { kind }): Query<KindQuery>,
) -> Result<Response> {
    render_page(&OverviewPage::fetch(&state, layout, kind).await?)
}

pub async fn run_daily_refresh(
    State(state): State<AppState>,
    Query(KindQuery { kind }): Query<KindQuery>,
) -> Result<Response> {
    let source_url = state
        .settings
        .offers_source_url
        .as_ref()
        .ok_or(Error::NotFound)?;
    let outcome =
        daily_refresh::run_refresh(&state.pool, source_url, Trigger::Specialist, Utc::now())
            .await?;
    let flash = match outcome {
        RefreshOutcome::Succeeded | RefreshOutcome::NotDue => {
            Flash::success("Обновление выполнено")
        }
        RefreshOutcome::Failed => {
            Flash::error("Обновить не удалось. Приложение показывает прежние данные.")
        }
        RefreshOutcome::AlreadyRunning => {
            Flash::error("Обновление уже идёт. Откройте страницу через минуту.")
        }
    };
    Ok(redirect_with_flash(&get_overview_url(kind), flash))
}
