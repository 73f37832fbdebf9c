//! Downloads and validates the source: `{bankOffers, schemeParams}` as in `import content`.

use std::time::Duration;

use reqwest::{Client, StatusCode};
use serde::Deserialize;
use url::Url;

use crate::imports::content::{RawRecord, parse_bank_offers, parse_json, parse_scheme_params};
use crate::imports::text::normalize_line;
use crate::offers::{BankOffer, SchemeParams};
use crate::validation::Valid;

/// Covers the whole download, including the body.
const DOWNLOAD_TIMEOUT: Duration = Duration::from_secs(30);
const MAX_SOURCE_MEGABYTES: usize = 1;

pub struct Source {
    pub bank_offers: Vec<Valid<BankOffer>>,
    pub scheme_params: Vec<Valid<SchemeParams>>,
}

#[derive(Default, Deserialize)]
#[serde(default, rename_all = "camelCase")]
struct RawSource {
    bank_offers: Vec<RawRecord>,
    scheme_params: Vec<RawRecord>,
}

#[derive(Debug, thiserror::Error)]
pub enum SourceError {
    #[error("the request failed: {0:#}")]
    Unreachable(anyhow::Error),
    #[error("the response has status {0}")]
    Status(StatusCode),
    #[error("the body exceeds {MAX_SOURCE_MEGABYTES} MB")]
    TooLarge,
    #[error("the body is invalid: {0:#}")]
    Invalid(anyhow::Error),
    #[error("bankOffers is empty")]
    Empty,
}

/// Drops the URL, which may hold an access token.
impl From<reqwest::Error> for SourceError {
    fn from(error: reqwest::Error) -> Self {
        Self::Unreachable(error.without_url().into())
    }
}

impl SourceError {
    pub fn describe_for_specialists(&self) -> String {
        match self {
            Self::Unreachable(_) => "Источник не отвечает.".to_owned(),
            Self::Status(status) => format!("Источник ответил ошибкой {}.", status.as_u16()),
            Self::TooLarge => format!("Ответ источника больше {MAX_SOURCE_MEGABYTES} МБ."),
            Self::Invalid(error) => format!(
                "В данных источника ошибка. Сведения для его владельца: {:.300}",
                normalize_line(&format!("{error:#}")),
            ),
            Self::Empty => "В источнике нет ни одного предложения.".to_owned(),
        }
    }
}

pub async fn download_source(url: &Url) -> Result<Source, SourceError> {
    let client = Client::builder()
        .timeout(DOWNLOAD_TIMEOUT)
        .referer(false)
        .build()?;
    let mut response = client.get(url.clone()).send().await?;
    if !response.status().is_success() {
        return Err(SourceError::Status(response.status()));
    }
    let mut body = Vec::new();
    while let Some(chunk) = response.chunk().await? {
        body.extend_from_slice(&chunk);
        if body.len() > MAX_SOURCE_MEGABYTES * 1024 * 1024 {
            return Err(SourceError::TooLarge);
        }
    }

    let source = parse_source(&body).map_err(SourceError::Invalid)?;
    if source.bank_offers.is_empty() {
        return Err(SourceError::Empty);
    }
    Ok(source)
}

fn parse_source(body: &[u8]) -> anyhow::Result<Source> {
    let raw_source: RawSource = parse_json(body)?;
    Ok(Source {
        bank_offers: parse_bank_offers(raw_source.bank_offers)?.records,
        scheme_params: parse_scheme_params(raw_source.scheme_params)?.records,
    })
}
