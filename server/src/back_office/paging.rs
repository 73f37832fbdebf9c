//! Paging of lists. One extra row tells whether a next page exists, so no query counts rows.
//!
//! A query on a large table applies the offset in a subquery that selects only keys, so the
//! skipped rows are read from an index instead of the table.

use std::convert::Infallible;
use std::num::NonZeroU32;

use axum::extract::FromRequestParts;
use axum::http::request::Parts;

use super::layout::PageUrl;

pub const PAGE_PARAMETER: &str = "page";
const PAGE_SIZE: u8 = 50;

/// The page that `?page=` selects. An absent or invalid value selects the first.
pub struct Paging {
    page_number: i64,
    url: PageUrl,
}

pub struct Page<T> {
    pub rows: Vec<T>,
    pub number: i64,
    pub previous_url: Option<String>,
    pub next_url: Option<String>,
}

impl<S: Sync> FromRequestParts<S> for Paging {
    type Rejection = Infallible;

    async fn from_request_parts(parts: &mut Parts, _: &S) -> Result<Self, Infallible> {
        let url = PageUrl::from(&parts.uri);
        let page_number = url
            .get_parameter(PAGE_PARAMETER)
            .parse()
            .map_or(1, NonZeroU32::get);
        Ok(Self {
            page_number: page_number.into(),
            url,
        })
    }
}

impl Paging {
    pub fn get_limit(&self) -> i64 {
        i64::from(PAGE_SIZE) + 1
    }

    pub fn get_offset(&self) -> i64 {
        (self.page_number - 1) * i64::from(PAGE_SIZE)
    }

    /// Takes the `rows` that a query returned for [`Self::get_limit`] and [`Self::get_offset`].
    pub fn create_page<T>(&self, mut rows: Vec<T>) -> Page<T> {
        let get_url = |number: i64| {
            self.url
                .replace_parameter(PAGE_PARAMETER, &number.to_string())
        };
        let has_next_page = rows.len() > PAGE_SIZE.into();
        rows.truncate(PAGE_SIZE.into());
        Page {
            rows,
            number: self.page_number,
            previous_url: (self.page_number > 1).then(|| get_url(self.page_number - 1)),
            next_url: has_next_page.then(|| get_url(self.page_number + 1)),
        }
    }
}
